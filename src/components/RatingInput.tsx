import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface RatingInputProps<Rating extends number> {
  label: string;
  ratings: readonly Rating[];
  value: Rating | null;
  onChange(rating: NoInfer<Rating>): void;
}

// The share of the row that the buttons fill. The rest separates them.
const FILLED_PERCENT = 84;

export function RatingInput<Rating extends number>({
  label,
  ratings,
  value,
  onChange,
}: RatingInputProps<Rating>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {ratings.map(rating => (
        <PressTarget
          key={rating}
          role="radio"
          aria-label={`${label} ${rating}`}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={[
            styles.option,
            { width: `${FILLED_PERCENT / ratings.length}%` },
            rating === value && styles.selected,
          ]}
        >
          <AppText
            variant="fixedLarge"
            color={rating === value ? 'onAccent' : 'text'}
          >
            {rating}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    minWidth: sizes.touchTarget,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBottom,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
    boxShadow: shadows.glow,
  },
});
