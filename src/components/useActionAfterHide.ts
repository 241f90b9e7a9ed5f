import { useContext, useEffect, useRef } from 'react';
import { OverlaysAllowedContext } from './contexts';

interface ActionAfterHide {
  /** Closes the overlay and stores `action`. A second call replaces the first, so a double tap acts once. */
  closeThenRun(action: () => void): void;
  /** Pass this to the overlay. */
  onHidden(): void;
}

/** Delays an action until its overlay has closed, because iOS cannot reliably present a modal or remove a screen before that. */
export function useActionAfterHide(onClose: () => void): ActionAfterHide {
  const actionRef = useRef<(() => void) | null>(null);

  // An overlay that is removed while it closes never reports it, and a later Cancel must not run its action.
  const areOverlaysAllowed = useContext(OverlaysAllowedContext);
  useEffect(() => {
    actionRef.current = null;
  }, [areOverlaysAllowed]);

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
