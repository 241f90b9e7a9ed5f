import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Dialog,
  showToast,
  useActionAfterHide,
} from '../../components';
import type { DraftForm } from '../../hooks/form/useDraftForm';
import { t } from '../../i18n';
import { useStackNavigation } from './useStackNavigation';

interface CloseFormDialogProps<Values> {
  form: DraftForm<Values>;
  continueLabel?: string;
  /** Pass it while some input, such as a running recording, is not in the form yet. It must move that input there. */
  flushInput?(): Promise<void>;
}

/** Intercepts every way of leaving a changed form, including Android Back, and asks Keep draft or Discard. */
export function CloseFormDialog<Values>({
  form,
  continueLabel = t('editor.draft.continueEditing'),
  flushInput,
}: CloseFormDialogProps<Values>): ReactElement {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const { closeThenRun, onHidden } = useActionAfterHide(() =>
    setPendingAction(null),
  );
  const isFinished = form.status === 'saved' || form.status === 'closed';
  const hasChanges = form.hasChanges || flushInput !== undefined;

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    if (form.status !== 'saving') {
      await flushInput?.();
      setPendingAction(data.action);
    }
  });

  async function closeForm(choice: 'keep' | 'discard'): Promise<void> {
    if (!pendingAction) {
      return;
    }
    if (choice === 'discard') {
      await form.discardDraft();
    } else if (!(await form.keepDraft())) {
      showToast(t('editor.draft.keepFailed'), 'error');
      return;
    }
    navigation.dispatch(pendingAction);
  }

  return (
    <Dialog
      isVisible={pendingAction !== null}
      title={t('editor.draft.closeTitle')}
      message={t('editor.draft.closeMessage')}
      onClose={() => setPendingAction(null)}
      onHidden={onHidden}
    >
      <ButtonRow>
        <Button
          variant="danger"
          label={t('editor.draft.discard')}
          onPress={() => closeThenRun(() => closeForm('discard'))}
        />
        <Button
          label={t('editor.draft.keep')}
          onPress={() => closeThenRun(() => closeForm('keep'))}
        />
      </ButtonRow>
      <Button
        variant="text"
        label={continueLabel}
        onPress={() => setPendingAction(null)}
      />
    </Dialog>
  );
}
