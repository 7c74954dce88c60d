import { useState } from 'react';

const FIRST_PAGE_SIZE = 50;

/**
 * The row limit of a paged live query, which restarts when `listKey` changes. One query keeps all
 * loaded rows current, and doubling the limit keeps the total work linear.
 */
export function useRowLimit(listKey: string | number) {
  const [state, setState] = useState({ listKey, rowLimit: FIRST_PAGE_SIZE });
  return {
    rowLimit: state.listKey === listKey ? state.rowLimit : FIRST_PAGE_SIZE,
    loadMoreRows: (loadedCount: number) => setState({ listKey, rowLimit: 2 * loadedCount }),
  };
}
