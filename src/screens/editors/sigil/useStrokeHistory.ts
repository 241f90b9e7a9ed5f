import { useRef, useState } from 'react';
import type { FieldProps } from '../../../components';
import type { SigilStroke } from '../../../domain/entry/sigil';
import { useStableCallback } from '../../../hooks/useStableCallback';

export interface StrokeHistory {
  canUndo: boolean;
  canRedo: boolean;
  canClear: boolean;
  /** Appends `strokes` as one undoable change. Stable between renders. */
  addStrokes(...strokes: SigilStroke[]): void;
  clearStrokes(): void;
  undoChange(): void;
  redoChange(): void;
}

/** Undo and redo for a drawing. Past the start of the history, undo removes the strokes that the editor opened with, one by one. */
export function useStrokeHistory({
  value,
  onChange,
}: FieldProps<SigilStroke[]>): StrokeHistory {
  const [undoStack, setUndoStack] = useState<SigilStroke[][]>([]);
  const [redoStack, setRedoStack] = useState<SigilStroke[][]>([]);
  // Two strokes can arrive from the UI thread between renders, when `value` still lacks the first.
  const strokesRef = useRef(value);

  function setStrokes(strokes: SigilStroke[]): void {
    strokesRef.current = strokes;
    onChange(strokes);
  }

  function applyChange(strokes: SigilStroke[]): void {
    const previousStrokes = strokesRef.current;
    setUndoStack(stack => [...stack, previousStrokes]);
    setRedoStack([]);
    setStrokes(strokes);
  }

  return {
    canUndo: undoStack.length > 0 || value.length > 0,
    canRedo: redoStack.length > 0,
    canClear: value.length > 0,
    addStrokes: useStableCallback((...strokes) =>
      applyChange([...strokesRef.current, ...strokes]),
    ),
    clearStrokes: () => applyChange([]),
    undoChange() {
      setUndoStack(undoStack.slice(0, -1));
      setRedoStack([...redoStack, value]);
      setStrokes(undoStack.at(-1) ?? value.slice(0, -1));
    },
    redoChange() {
      setUndoStack([...undoStack, value]);
      setRedoStack(redoStack.slice(0, -1));
      setStrokes(redoStack[redoStack.length - 1]);
    },
  };
}
