import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function PremiumScreen(): ReactElement {
  return <Screen title="Premium" />;
}
