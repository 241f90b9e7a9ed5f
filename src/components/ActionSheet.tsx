import type { ReactElement } from 'react';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useActionAfterHide } from './useActionAfterHide';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { closeThenRun, onHidden } = useActionAfterHide(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={onHidden}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.isDestructive ? 'danger' : undefined}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
