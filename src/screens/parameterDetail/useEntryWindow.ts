import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import { useLiveQuery } from '../../context/useLiveQuery';
import { listEntries } from '../../db/entries';
import type { SqlExecutor } from '../../services/sql';
import type { DayRange } from '../../types';

const PAGE_SIZE = 50;
const PAGES_BEFORE = 1;
const PAGES_AFTER = 2;

/**
 * Loads the pages of entries around the first visible row. Memory use, and the work after an edit,
 * therefore stay the same however far the list has been scrolled.
 */
export function useEntryWindow(parameterId: string, { startDay, endDay }: DayRange) {
  const [pageIndex, setPageIndex] = useState(0);
  const query = useLiveQuery(
    useCallback(
      async (db: SqlExecutor) => {
        const offset = Math.max(0, pageIndex - PAGES_BEFORE) * PAGE_SIZE;
        const limit = (pageIndex + 1 + PAGES_AFTER) * PAGE_SIZE - offset;
        return {
          offset,
          entries: await listEntries(db, parameterId, {
            range: { startDay, endDay },
            offset,
            limit,
          }),
        };
      },
      [parameterId, startDay, endDay, pageIndex],
    ),
  );
  const followVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const firstIndex = viewableItems[0]?.index;
    if (typeof firstIndex === 'number') {
      setPageIndex(Math.floor(firstIndex / PAGE_SIZE));
    }
  }, []);
  return { query, followVisibleRows };
}
