import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadSearchResults } from '../../actions/search';
import { SearchField } from '../../components/controls/TextField';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormatter } from '../../context/formatter';
import { useLiveQuery } from '../../context/useLiveQuery';
import { MAX_SEARCH_LENGTH } from '../../domain/search';
import { SPACE } from '../../theme';
import { MixedEntryList } from '../shared/MixedEntryList';
import { useRowLimit } from '../shared/useRowLimit';

export function SearchPage() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [inputText, setInputText] = useState('');
  const trimmedText = inputText.trim();
  const { rowLimit, loadMoreRows } = useRowLimit(trimmedText);
  const query = useLiveQuery(
    useCallback(db => loadSearchResults(db, trimmedText, rowLimit), [rowLimit, trimmedText]),
  );

  function formatResultCount(count: number, hasMore: boolean): string {
    const countText = formatNumber(count);
    return hasMore
      ? t('search.partialResultCount', { countText })
      : t('search.resultCount', { count, countText });
  }

  return (
    <StackScreen title={t('screens.Search')} isScrollable={false}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          autoCapitalize="none"
          clearButtonMode="while-editing"
          label={t('search.fieldLabel')}
          maxLength={MAX_SEARCH_LENGTH}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      <QueryView query={query}>
        {({ searchText, entries, hasMore }) => (
          <MixedEntryList
            key={searchText}
            entries={entries}
            labelledBy="both"
            header={
              entries.length > 0 ? (
                <View style={styles.header}>
                  <Section
                    title={
                      searchText ? formatResultCount(entries.length, hasMore) : t('search.recent')
                    }
                  />
                </View>
              ) : null
            }
            emptyState={
              <EmptyState
                icon="search"
                title={t(searchText ? 'search.noMatchTitle' : 'search.emptyTitle')}
                message={
                  searchText ? t('search.noMatchMessage', { searchText }) : t('search.emptyMessage')
                }
              />
            }
            onEndReached={hasMore ? () => loadMoreRows(entries.length) : undefined}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  header: { paddingBottom: SPACE.sm },
});
