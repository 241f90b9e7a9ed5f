import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmDialog, showToast } from '../../../components';
import { t } from '../../../i18n';
import { useStackNavigation } from '../../shared/useStackNavigation';
import type { NoteForm } from './useNoteForm';

/** Writes the note before every way of leaving, including Android Back. It asks only when that write fails. */
export function LeaveNoteDialog({
  flushNote,
}: Pick<NoteForm, 'flushNote'>): ReactElement {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isFlushingRef = useRef(false);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (isFlushingRef.current) {
      return;
    }
    isFlushingRef.current = true;
    const status = await flushNote();
    isFlushingRef.current = false;
    if (status === 'failed') {
      setPendingAction(action);
      return;
    }
    if (status === 'draft') {
      showToast(t('note.draftMessage'));
    }
    navigation.dispatch(action);
  });

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      title={t('note.leaveDialog.title')}
      message={t('note.leaveDialog.message')}
      confirmLabel={t('note.leaveDialog.confirm')}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
