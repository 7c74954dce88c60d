import { useMemo, useState } from 'react';
import { useCatalog } from '../../context/catalog';
import { useFlag } from '../../context/useFlag';
import {
  EMPTY_LOG_FILTER,
  filterParameters,
  groupIntoSections,
  type LogFilter,
} from '../../domain/logFilter';

/** The chips, which are remembered, and the search text, which is not. */
export function useLogFilter() {
  const { activeParameters, groups, tags, parameterTags } = useCatalog();
  const [storedFilter, setFilter] = useFlag<LogFilter>('logFilter');
  const [searchText, setSearchText] = useState('');

  const chips = useMemo(() => {
    const activeIds = new Set(activeParameters.map(({ id }) => id));
    const usedTagIds = new Set(
      parameterTags.filter(link => activeIds.has(link.parameterId)).map(link => link.tagId),
    );
    const sections = groupIntoSections(activeParameters, groups);
    const groupOptions = sections.length > 1 ? sections.map(section => section.group) : [];
    const optionIds = groupOptions.map(group => group?.id ?? null);
    const { groupIds, tagIds } = storedFilter ?? EMPTY_LOG_FILTER;
    return {
      groupOptions,
      tagOptions: tags.filter(({ id }) => usedTagIds.has(id)),
      // A remembered id without a chip could hide parameters with no way to deselect it.
      filter: {
        groupIds: groupIds.filter(id => optionIds.includes(id)),
        tagIds: tagIds.filter(id => usedTagIds.has(id)),
      },
    };
  }, [activeParameters, groups, parameterTags, storedFilter, tags]);

  const parameters = useMemo(
    () => filterParameters(activeParameters, parameterTags, chips.filter, searchText),
    [activeParameters, chips.filter, parameterTags, searchText],
  );

  return {
    ...chips,
    isLoaded: storedFilter !== undefined,
    parameters,
    searchText,
    setFilter,
    setSearchText,
    clearFilter(): void {
      setFilter(EMPTY_LOG_FILTER);
      setSearchText('');
    },
  };
}

export type LogFilterState = ReturnType<typeof useLogFilter>;
