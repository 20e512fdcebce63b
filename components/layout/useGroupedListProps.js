import { useEffect, useRef } from 'react';

const getItemKey = (item) => item.key;
const getItemType = (item) => item.kind;

/**
 * Returns ListScreen's props for `{ key, kind }` items that mix headings and rows.
 * The list returns to its top whenever `viewKey`, which names the filter and order, changes.
 */
export function useGroupedListProps(viewKey) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [viewKey]);

  return { getItemKey, hasItemGap: false, listProps: { ref: listRef, getItemType } };
}
