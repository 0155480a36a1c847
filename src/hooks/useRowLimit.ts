import {useState} from 'react';

const INITIAL_ROW_LIMIT = 60;

/**
 * FlashList lays out every row that it receives, so a long list receives more rows as it
 * scrolls. The limit resets when `listKey` changes.
 */
export function useRowLimit(listKey: string, rowCount: number) {
  const [state, setState] = useState({listKey, rowLimit: INITIAL_ROW_LIMIT});
  const rowLimit = state.listKey === listKey ? state.rowLimit : INITIAL_ROW_LIMIT;

  function raiseRowLimit() {
    if (rowLimit < rowCount) {
      setState({listKey, rowLimit: rowLimit * 2});
    }
  }

  return {rowLimit, raiseRowLimit};
}
