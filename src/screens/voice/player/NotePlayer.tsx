import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton } from '../../../components';
import { sumDurationSec, type AudioSegment } from '../../../domain/audioNote';
import {
  useAppRuntime,
  useAppStore,
  useServices,
} from '../../../hooks/useAppRuntime';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { getAudioPath } from '../../../services/FileStore';
import type { PlayableNote } from '../../../store/playbackStore';
import { colors, spacing } from '../../../theme';
import { useOnHidden } from '../useOnHidden';
import { SeekBar } from './SeekBar';

/** Returns the `segments` whose files exist, and all of them until that is known. */
function useExistingSegments(segments: AudioSegment[]): AudioSegment[] {
  const { files } = useServices();
  const { data = segments } = useQuery(
    useCallback(async () => {
      const existenceFlags = await Promise.all(
        segments.map(({ fileName }) => files.exists(getAudioPath(fileName))),
      );
      return segments.filter((_, index) => existenceFlags[index]);
    }, [files, segments]),
  );
  return data;
}

function AudioError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.error}>
      <Icon name="volume-off" color="danger" />
      <AppText
        variant="label"
        color="danger"
        role="alert"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

export const NotePlayer = memo(function NotePlayer({
  id,
  segments,
  noteNumber,
}: PlayableNote & { noteNumber: number }): ReactElement {
  const { playback } = useAppRuntime().stores;
  const { playNote, seekNote, pausePlayback } = playback.getState();
  const status = useAppStore('playback', state =>
    state.audioNoteId === id ? state.status : 'paused',
  );
  const positionSec = useAppStore('playback', state =>
    state.audioNoteId === id ? state.positionSec : 0,
  );
  const note = { id, segments: useExistingSegments(segments) };
  useOnHidden(() => playback.getState().audioNoteId === id && pausePlayback());

  const durationSec = sumDurationSec(note.segments);
  if (durationSec === 0) {
    return <AudioError message={t('voice.player.missing')} />;
  }

  const isPlaying = status === 'playing';
  return (
    <>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'voice.player.pause' : 'voice.player.play', {
            noteNumber,
          })}
          color="onAccent"
          onPress={isPlaying ? pausePlayback : () => playNote(note)}
          style={styles.playButton}
        />
        <SeekBar
          label={t('voice.player.position', { noteNumber })}
          positionSec={positionSec}
          durationSec={durationSec}
          onSeek={targetSec => seekNote(note, targetSec)}
        />
      </View>
      {note.segments.length < segments.length && (
        <AudioError message={t('voice.player.partlyMissing')} />
      )}
      {status === 'failed' && <AudioError message={t('voice.player.failed')} />}
    </>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  playButton: { backgroundColor: colors.accent },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
