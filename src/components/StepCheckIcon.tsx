import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function StepCheckIcon({ isDone }: { isDone: boolean }): ReactElement {
  return isDone ? (
    <Icon name="check-circle" size={24} />
  ) : (
    <Icon name="circle-outline" size={24} color="textSecondary" />
  );
}
