import { useState } from 'react';
import type { FieldProps } from '../../components';
import { formatIssue } from '../../i18n/formatIssue';
import { useStableCallback } from '../useStableCallback';

export interface ListField<Item> {
  /** The list's own message, including the one for an add past the limit. */
  error: string | undefined;
  /** The index of the row that was just added and should take focus. */
  addedIndex: number | null;
  addItem(item: Item): void;
  updateItem(index: number, item: Item): void;
  removeItem(index: number): void;
}

/** Edits a list field through stable callbacks, so that a keystroke re-renders one memoized row. */
export function useListField<Item>(
  { value, onChange, error }: FieldProps<Item[]>,
  limit: number,
): ListField<Item> {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const isAddRefused = addedIndex !== null && addedIndex >= limit;
  return {
    error: isAddRefused ? formatIssue({ code: 'tooMany', limit }) : error,
    addedIndex,
    addItem: useStableCallback(item => {
      setAddedIndex(value.length);
      if (value.length < limit) {
        onChange([...value, item]);
      }
    }),
    updateItem: useStableCallback((index, item) =>
      onChange(
        value.map((current, currentIndex) =>
          currentIndex === index ? item : current,
        ),
      ),
    ),
    removeItem: useStableCallback(index => {
      setAddedIndex(null);
      onChange(value.filter((_, currentIndex) => currentIndex !== index));
    }),
  };
}
