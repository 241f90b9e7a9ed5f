import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '../../components';

/** A step inside the Backup route. Android Back and the iOS swipe call `onBack` instead of leaving the route. */
export function StepScreen(
  props: ScreenProps & { onBack(): void },
): ReactElement {
  usePreventRemove(true, props.onBack);
  return <Screen {...props} />;
}
