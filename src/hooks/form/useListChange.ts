import { useEffect, useRef } from 'react';

/** Calls `onChange` after each render in which `items` gained or lost a member. `items` must have no duplicates. */
export function useListChange<Item>(
  items: Item[],
  onChange: (removedItems: Item[]) => void,
): void {
  const previousItemsRef = useRef(items);
  useEffect(() => {
    const previousItems = previousItemsRef.current;
    previousItemsRef.current = items;
    const removedItems = previousItems.filter(item => !items.includes(item));
    if (removedItems.length > 0 || items.length > previousItems.length) {
      onChange(removedItems);
    }
  });
}
