import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy" />;
}
