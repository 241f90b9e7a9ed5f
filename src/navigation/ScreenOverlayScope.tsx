import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { OverlaysAllowedContext } from '../components';

function ScreenOverlayScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const areOverlaysAllowed = useContext(OverlaysAllowedContext);
  const isFocused = useIsFocused();
  return (
    <OverlaysAllowedContext value={areOverlaysAllowed && isFocused}>
      {children}
    </OverlaysAllowedContext>
  );
}

/** A `screenLayout` that hides a screen's dialogs while another screen covers it, as after a notification tap. */
export function renderOverlayScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenOverlayScope>{children}</ScreenOverlayScope>;
}
