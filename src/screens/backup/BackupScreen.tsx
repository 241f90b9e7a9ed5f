import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function BackupScreen(): ReactElement {
  return <Screen title="Backup" />;
}
