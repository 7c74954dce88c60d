import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { SearchField } from '../../components/controls/TextField';
import { useCatalog } from '../../context/catalog';
import { toggleItem } from '../../domain/lists';
import { EMPTY_LOG_FILTER } from '../../domain/logFilter';
import type { LogFilterState } from './useLogFilter';

const MAX_PARAMETER_COUNT_WITHOUT_SEARCH = 10;

export function LogFilterBar({ state }: { state: LogFilterState }) {
  const { t } = useTranslation();
  const { activeParameters } = useCatalog();
  const { groupOptions, tagOptions, searchText, setFilter, setSearchText } = state;
  const { groupIds, tagIds } = state.filter;
  return (
    <>
      {(activeParameters.length > MAX_PARAMETER_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <SearchField label={t('log.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {groupOptions.length + tagOptions.length > 0 && (
        <ChipGroup label={t('log.filter')} isScrollable>
          <Chip
            role="checkbox"
            label={t('common.all')}
            isSelected={groupIds.length + tagIds.length === 0}
            onPress={() => setFilter(EMPTY_LOG_FILTER)}
          />
          {groupOptions.map(group => {
            const groupId = group?.id ?? null;
            return (
              <Chip
                key={String(groupId)}
                role="checkbox"
                label={group?.name ?? t('common.ungrouped')}
                dotColor={group?.color}
                isSelected={groupIds.includes(groupId)}
                onPress={() => setFilter({ groupIds: toggleItem(groupIds, groupId), tagIds })}
              />
            );
          })}
          {tagOptions.map(tag => (
            <Chip
              key={tag.id}
              role="checkbox"
              label={t('organize.tag.displayName', { name: tag.name })}
              dotColor={tag.color}
              isSelected={tagIds.includes(tag.id)}
              onPress={() => setFilter({ groupIds, tagIds: toggleItem(tagIds, tag.id) })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
