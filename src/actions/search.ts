import { listMatchingEntries } from '../db/entrySearch';
import { createSearchPatterns } from '../domain/search';
import type { SqlExecutor } from '../services/sql';
import type { Entry } from '../types';

interface SearchResults {
  searchText: string;
  /** Newest first. */
  entries: Entry[];
  hasMore: boolean;
}

/** Notes and text entries that contain every word of `searchText`; all of them when it is blank. */
export async function loadSearchResults(
  db: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SearchResults> {
  const entries = await listMatchingEntries(db, createSearchPatterns(searchText), limit + 1);
  return { searchText, entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
