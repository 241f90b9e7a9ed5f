import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  ConfirmDialog,
  IconButton,
  ListRow,
  RowGroup,
} from '../../components';
import type { AudioNoteInput } from '../../domain/audioNote';
import { t } from '../../i18n';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { sizes, spacing } from '../../theme';
import { NotePlayer } from './player/NotePlayer';

interface VoiceNoteCardProps {
  note: AudioNoteInput;
  /** The note's position in its list, from 1. It distinguishes the labels of its controls. */
  noteNumber: number;
  /** A control beside the remove button. */
  action?: ReactNode;
  /** Called after a confirmation. Without it the note cannot be removed. */
  onRemove?(): void;
  /** The transcript. */
  children: ReactNode;
}

export function VoiceNoteCard({
  note,
  noteNumber,
  action,
  onRemove,
  children,
}: VoiceNoteCardProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <NotePlayer
          id={note.id}
          segments={note.segments}
          noteNumber={noteNumber}
        />
        {children}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatDateTime(new Date(note.createdAt), 'date')}
        </AppText>
        {action}
        {onRemove && (
          <>
            <IconButton
              icon="trash-can-outline"
              iconSize={20}
              color="textSecondary"
              label={t('voice.note.remove', { noteNumber })}
              onPress={() => setIsConfirmingRemoval(true)}
            />
            <ConfirmDialog
              isVisible={isConfirmingRemoval}
              title={t('voice.note.removeTitle')}
              message={t('voice.note.removeMessage')}
              confirmLabel={t('voice.note.confirmRemove')}
              onConfirm={onRemove}
              onClose={() => setIsConfirmingRemoval(false)}
            />
          </>
        )}
      </View>
    </Card>
  );
}

export function AddVoiceNoteRow({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="microphone-outline"
        color="accent"
        title={t('voice.add')}
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  content: { gap: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
  },
  date: { flex: 1 },
});
