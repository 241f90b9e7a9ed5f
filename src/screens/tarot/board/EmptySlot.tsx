import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { getCardShape } from '../../../components/TarotCardFace';
import { colors } from '../../../theme';

interface EmptySlotProps {
  position: number;
  width: number;
  /** Turns the number back upright in a slot that lies on its side. */
  isCrossing: boolean;
}

export function EmptySlot({
  position,
  width,
  isCrossing,
}: EmptySlotProps): ReactElement {
  return (
    <View style={[styles.slot, getCardShape(width)]}>
      <AppText
        variant="fixedLarge"
        color="accent"
        style={isCrossing && styles.crossingNumber}
      >
        {position + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.input,
  },
  crossingNumber: { transform: [{ rotate: '90deg' }] },
});
