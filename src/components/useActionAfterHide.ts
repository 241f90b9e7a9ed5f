import { useRef } from 'react';

interface ActionAfterHide {
  /** Closes the overlay and stores `action`. A second call replaces the first, so a double tap acts once. */
  closeThenRun(action: () => void): void;
  /** Pass this to the overlay. */
  onHidden(): void;
}

/** Delays an action until its overlay has closed, because iOS presents one modal at a time. */
export function useActionAfterHide(onClose: () => void): ActionAfterHide {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action) {
      actionRef.current = action;
      onClose();
    },
    onHidden() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
