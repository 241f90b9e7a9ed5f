import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function BrowseScreen(): ReactElement {
  return <Screen title="Browse" />;
}
