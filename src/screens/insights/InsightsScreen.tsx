import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function InsightsScreen(): ReactElement {
  return <Screen title="Insights" />;
}
