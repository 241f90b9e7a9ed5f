import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Card, Section } from '../../../components';
import { t } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import type { RecorderProps } from './useRecorder';

/** Fills the free height and keeps the latest words visible. */
function RecognizedText({
  finalText,
  interimText,
}: {
  finalText: string;
  interimText: string;
}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd();
  }

  return (
    <View style={styles.viewport}>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        style={StyleSheet.absoluteFill}
      >
        <AppText variant="lead" style={styles.text}>
          {finalText}
          {finalText !== '' && interimText !== '' && ' '}
          {interimText !== '' && (
            <Text style={styles.interimText}>{interimText}…</Text>
          )}
        </AppText>
      </ScrollView>
    </View>
  );
}

export function LiveTranscript({ recorder }: RecorderProps): ReactElement {
  const finalText = useStore(recorder, state => state.finalText);
  const interimText = useStore(recorder, state => state.interimText);
  const isUnavailable = useStore(
    recorder,
    state => state.isTranscribing === false,
  );
  const hasText = finalText !== '' || interimText !== '';

  return (
    <>
      <Section title={t('voice.transcript')} />
      <Card style={styles.card}>
        {hasText && (
          <RecognizedText finalText={finalText} interimText={interimText} />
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
      </Card>
    </>
  );
}

const LINE_HEIGHT = 27;

const styles = StyleSheet.create({
  card: { flexGrow: 2, gap: spacing.xs },
  viewport: { flexGrow: 1, minHeight: LINE_HEIGHT },
  text: { lineHeight: LINE_HEIGHT },
  interimText: { color: colors.textSecondary },
});
