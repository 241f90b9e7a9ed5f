import { useRef, type ReactElement } from 'react';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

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

/** Runs the chosen action after the sheet has closed, so that the action can present a dialog. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenAction}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            color={action.isDestructive ? 'danger' : undefined}
            onPress={() => {
              chosenActionRef.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
