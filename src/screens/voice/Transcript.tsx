import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Hint,
  TextField,
  type FieldProps,
} from '../../components';
import { t } from '../../i18n';

// A text of this length takes more than COLLAPSED_LINE_COUNT lines on every phone.
const MIN_COLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 7;

export function NoTranscriptHint(): ReactElement {
  return (
    <Hint
      icon="information-outline"
      text={t('voice.transcriptionUnavailable')}
    />
  );
}

export function TranscriptText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') {
    return <NoTranscriptHint />;
  }
  const isCollapsed = !isExpanded && text.length >= MIN_COLLAPSED_LENGTH;
  return isCollapsed ? (
    <>
      <AppText numberOfLines={COLLAPSED_LINE_COUNT}>{text}</AppText>
      <Button
        variant="compact"
        label={t('common.showMore')}
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
    </>
  ) : (
    <AppText selectable>{text}</AppText>
  );
}

export function TranscriptField({
  noteNumber,
  ...fieldProps
}: FieldProps<string> & {
  noteNumber: number;
  autoFocus?: boolean;
}): ReactElement {
  return (
    <TextField
      label={t('voice.note.transcript', { noteNumber })}
      isLabelHidden
      placeholder={t('voice.note.transcriptPlaceholder')}
      minLineCount={2}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start' },
  // Ten minutes of speech would otherwise fill several screens of the form.
  input: { maxHeight: 242 },
});
