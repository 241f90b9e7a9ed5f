import { scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, Icon, PressTarget } from '../../components';
import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../theme';

const BAR_HEIGHT = 6;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

interface BarRowProps {
  label: string;
  value: number;
  maxValue: number;
  valueText: string;
  /** The sample size behind `valueText`. */
  sampleText?: string;
  /** The text equivalent of the whole row. */
  description: string;
  leading?: ReactNode;
  isEmphasized: boolean;
  onPress(): void;
}

/** One bar of a ranking. It opens the spells that it counts. */
export function BarRow({
  label,
  value,
  maxValue,
  valueText,
  sampleText,
  description,
  leading,
  isEmphasized,
  onPress,
}: BarRowProps): ReactElement {
  const percentScale = scaleLinear([0, maxValue], [0, 100]);
  return (
    <PressTarget
      aria-label={description}
      accessibilityHint={t('insights.openSpellsHint')}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.values}>
            <AppText variant={isEmphasized ? 'labelStrong' : 'label'}>
              {valueText}
            </AppText>
            {sampleText ? (
              <AppText
                variant="caption"
                color="textSecondary"
                align="right"
                style={styles.sample}
              >
                ({sampleText})
              </AppText>
            ) : null}
          </View>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...BAR_SHAPE} width="100%" fill={colors.border} />
          <Rect
            {...BAR_SHAPE}
            width={`${percentScale(value)}%`}
            fill={colors.accent}
            fillOpacity={isEmphasized ? 1 : 0.55}
          />
        </Svg>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, gap: 2, paddingBottom: spacing.xs },
  // With large text on a narrow screen, the values wrap below the label.
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flex: 1, minWidth: '50%' },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  sample: { minWidth: spacing.xl },
  chevron: { marginHorizontal: -spacing.xs },
});
