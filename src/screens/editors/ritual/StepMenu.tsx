import type { ReactElement } from 'react';
import {
  ActionSheet,
  type IconName,
  type SheetAction,
} from '../../../components';
import { t } from '../../../i18n';

interface StepMenuProps {
  isVisible: boolean;
  index: number;
  stepCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
  onClose(): void;
}

/** Reorders a step without dragging, or removes it. */
export function StepMenu({
  index,
  stepCount,
  onMove,
  onRemove,
  ...sheetProps
}: StepMenuProps): ReactElement {
  const lastIndex = stepCount - 1;

  function createMoveAction(
    label: string,
    icon: IconName,
    toIndex: number,
  ): SheetAction {
    return { label, icon, onPress: () => onMove(index, toIndex) };
  }

  const actions: (SheetAction | false)[] = [
    index > 1 &&
      createMoveAction(t('ritual.moveToTop'), 'arrow-collapse-up', 0),
    index > 0 && createMoveAction(t('ritual.moveUp'), 'arrow-up', index - 1),
    index < lastIndex &&
      createMoveAction(t('ritual.moveDown'), 'arrow-down', index + 1),
    index < lastIndex - 1 &&
      createMoveAction(t('ritual.moveToEnd'), 'arrow-collapse-down', lastIndex),
    {
      label: t('ritual.removeStep'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onRemove(index),
    },
  ];

  return (
    <ActionSheet
      title={t('ritual.stepLabel', { stepNumber: index + 1 })}
      actions={actions.filter(action => action !== false)}
      {...sheetProps}
    />
  );
}
