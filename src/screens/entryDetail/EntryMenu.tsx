import { useEffect, useState, type ReactElement } from 'react';
import {
  ActionSheet,
  ConfirmDialog,
  IconButton,
  type SheetAction,
} from '../../components';
import type { EntryRecord } from '../../database/entryRecord';
import { isOpenFollowUp } from '../../domain/followUp/followUp';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { deleteEntry } from '../../operations/deleteEntry';
import { setEntryArchived } from '../../operations/setEntryArchived';
import { openForm } from '../shared/openForm';
import { useStackNavigation } from '../shared/useStackNavigation';
import { useShareEntry } from './share/useShareEntry';

export function EntryMenu({ record }: { record: EntryRecord }): ReactElement {
  const navigation = useStackNavigation();
  const runOperation = useRunOperation();
  const shareEntry = useShareEntry();
  const [overlay, setOverlay] = useState<'menu' | 'deleteConfirmation' | null>(
    null,
  );
  const { id: entryId, type, archived } = record.entry;

  // A confirmation that a reminder interrupted must not return after the review.
  useEffect(
    () => navigation.addListener('blur', () => setOverlay(null)),
    [navigation],
  );

  function toggleArchived(): void {
    const archivedMessage = t(
      record.followUps.some(isOpenFollowUp)
        ? 'entry.archivedWithRemindersMessage'
        : 'entry.archivedMessage',
    );
    runOperation(
      context => setEntryArchived(context, entryId, !archived),
      archived ? t('entry.unarchivedMessage') : archivedMessage,
    );
  }

  // Leaves first, or the page would report a missing entry while files and reminders are removed.
  function confirmDeletion(): void {
    navigation.goBack();
    runOperation(
      context => deleteEntry(context, entryId),
      t('entry.deletedMessage'),
    );
  }

  const castAgainAction: SheetAction = {
    label: t('entry.actions.castAgain'),
    icon: 'candle',
    onPress: () =>
      openForm(navigation, 'Editor', { type, sourceEntryId: entryId }),
  };
  const actions: SheetAction[] = [
    {
      label: t('entry.actions.edit'),
      icon: 'pencil-outline',
      onPress: () => openForm(navigation, 'Editor', { type, entryId }),
    },
    ...(type === 'spell' ? [castAgainAction] : []),
    {
      label: t('entry.actions.share'),
      icon: 'export-variant',
      onPress: () => shareEntry(record),
    },
    {
      label: t(archived ? 'entry.actions.unarchive' : 'entry.actions.archive'),
      icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
      onPress: toggleArchived,
    },
    {
      label: t('entry.actions.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOverlay('deleteConfirmation'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('entry.actions.open')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={t(`entry.type.${type}`)}
        actions={actions}
        onClose={() => setOverlay(null)}
      />
      <ConfirmDialog
        isVisible={overlay === 'deleteConfirmation'}
        title={t('entry.deleteDialog.title')}
        message={t('entry.deleteDialog.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
