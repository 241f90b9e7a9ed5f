import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, Dialog, showToast } from '../../components';
import type { DraftForm } from '../../hooks/form/useDraftForm';
import { t } from '../../i18n';
import { useStackNavigation } from './useStackNavigation';

/** Intercepts every way of leaving a changed form, including Android Back, and asks Keep draft or Discard. */
export function CloseFormDialog<Values>({
  form,
}: {
  form: DraftForm<Values>;
}): ReactElement {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isFinished = form.status === 'saved' || form.status === 'closed';

  usePreventRemove(form.hasChanges && !isFinished, ({ data }) => {
    if (form.status !== 'saving') {
      setPendingAction(data.action);
    }
  });

  async function closeForm(choice: 'keep' | 'discard'): Promise<void> {
    if (!pendingAction) {
      return;
    }
    setPendingAction(null);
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
    >
      <ButtonRow>
        <Button
          variant="danger"
          label={t('editor.draft.discard')}
          onPress={() => closeForm('discard')}
        />
        <Button
          label={t('editor.draft.keep')}
          onPress={() => closeForm('keep')}
        />
      </ButtonRow>
      <Button
        variant="text"
        label={t('editor.draft.continueEditing')}
        onPress={() => setPendingAction(null)}
      />
    </Dialog>
  );
}
