import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Card, Section } from '../../../components';
import { t } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import type { RecorderProps } from './useRecorder';

export function LiveTranscript({ recorder }: RecorderProps): ReactElement {
  const finalText = useStore(recorder, state => state.finalText);
  const interimText = useStore(recorder, state => state.interimText);
  const isUnavailable = useStore(
    recorder,
    state => state.isTranscribing === false,
  );
  const scrollRef = useRef<ScrollView>(null);
  const hasText = finalText !== '' || interimText !== '';

  return (
    <>
      <Section title={t('voice.transcript')} />
      <Card style={styles.card}>
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          onContentSizeChange={() =>
            hasText && scrollRef.current?.scrollToEnd()
          }
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.content}
        >
          {hasText && (
            <AppText variant="lead" style={styles.text}>
              {finalText}
              {finalText !== '' && interimText !== '' && ' '}
              {interimText !== '' && (
                <Text style={styles.interimText}>{interimText}…</Text>
              )}
            </AppText>
          )}
          {isUnavailable && (
            <>
              <AppText color="accent" role="alert">
                {t('voice.transcriptionUnavailable')}
              </AppText>
              <AppText variant="italic" color="textSecondary">
                {t('voice.recorder.audioOnly')}
              </AppText>
            </>
          )}
          {!hasText && !isUnavailable && (
            <AppText variant="italic" color="textSecondary">
              {t('voice.recorder.transcriptPlaceholder')}
            </AppText>
          )}
        </ScrollView>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 2, minHeight: 76 },
  content: { gap: spacing.xs, padding: spacing.lg },
  text: { lineHeight: 27 },
  interimText: { color: colors.textSecondary },
});
