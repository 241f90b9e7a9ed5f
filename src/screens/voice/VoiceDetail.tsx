import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoonDisc } from '../../components';
import { spacing } from '../../theme';
import type { DetailProps } from '../entryDetail/DetailProps';
import { EntryHeading } from '../entryDetail/EntryHeading';
import { Waveform } from './Waveform';

const ORNAMENT_LEVELS = [
  0.04, 0.1, 0.2, 0.12, 0.28, 0.42, 0.24, 0.36, 0.58, 0.4, 0.22,
];

export function VoiceDetail({ entry }: DetailProps<'voice'>): ReactElement {
  return (
    <EntryHeading
      entry={entry}
      picture={
        <View style={styles.picture}>
          <Waveform levels={ORNAMENT_LEVELS} style={styles.ornament} />
          <MoonDisc elongation={entry.moon.elongation} size={76} />
          <Waveform
            levels={ORNAMENT_LEVELS}
            style={[styles.ornament, styles.mirrored]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ornament: { width: 60 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
