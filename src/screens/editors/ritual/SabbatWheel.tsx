import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import {
  AppText,
  createSectorPath,
  getPolarPoint,
  HemisphereContext,
  Icon,
  PressTarget,
  type FieldProps,
} from '../../../components';
import { SABBAT_ICONS } from '../../../components/sabbatIcons';
import { SABBATS, type Sabbat } from '../../../data/sabbats';
import { getNextSabbatDate } from '../../../domain/sabbatDates';
import { useFittedSize } from '../../../hooks/useFittedSize';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { colors, fonts, spacing } from '../../../theme';

const MAX_WHEEL_SIZE = 312;
const SECTOR_DEGREES = 360 / SABBATS.length;
// Radii in the units of a viewBox that is 200 wide.
const HUB_RADIUS = 43;
const LABEL_RADIUS = 71;
const RIM_RADIUS = 99.5;
// Names are wider than they are tall, so the side labels sit further out.
const LABEL_X_SCALE = 1.05;
// The largest square targets that do not overlap on a 320-point screen.
const OPTION_SIZE = 70;

interface SabbatOptionProps {
  sabbat: Sabbat;
  wheelSize: number;
  isSelected: boolean;
  onPress(): void;
}

function SabbatOption({
  sabbat,
  wheelSize,
  isSelected,
  onPress,
}: SabbatOptionProps): ReactElement {
  const { x, y } = getPolarPoint(
    (wheelSize * LABEL_RADIUS) / 200,
    SABBATS.indexOf(sabbat) * SECTOR_DEGREES,
  );
  const centerOffset = (wheelSize - OPTION_SIZE) / 2;
  const name = t(`ritual.sabbat.${sabbat}`);
  return (
    <PressTarget
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? t('ritual.clearSabbatHint') : undefined}
      onPress={onPress}
      style={[
        styles.option,
        { left: centerOffset + x * LABEL_X_SCALE, top: centerOffset + y },
      ]}
    >
      <Icon
        name={SABBAT_ICONS[sabbat]}
        color={isSelected ? 'onAccent' : 'accent'}
      />
      <AppText
        variant="fixedSmall"
        color={isSelected ? 'onAccent' : 'text'}
        align="center"
        style={styles.optionName}
      >
        {name}
      </AppText>
    </PressTarget>
  );
}

function WheelFace({
  size,
  selectedSabbat,
}: {
  size: number;
  selectedSabbat: Sabbat | null;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={HUB_RADIUS} fill={colors.input} />
        {SABBATS.map((sabbat, index) => (
          <Path
            key={sabbat}
            d={createSectorPath(
              HUB_RADIUS,
              RIM_RADIUS,
              (index - 0.5) * SECTOR_DEGREES,
              (index + 0.5) * SECTOR_DEGREES,
            )}
            fill={sabbat === selectedSabbat ? colors.accent : colors.cardBottom}
            stroke={colors.accentBorder}
            strokeWidth={0.5}
          />
        ))}
        {/* SVG text scales with the wheel, so the longest name always fits the hub. */}
        <SvgText
          y={-1}
          fill={colors.text}
          fontFamily={fonts.display}
          fontSize={13}
          textAnchor="middle"
        >
          {selectedSabbat
            ? t(`ritual.sabbat.${selectedSabbat}`)
            : t('ritual.noSabbat')}
        </SvgText>
      </Svg>
    </View>
  );
}

/** The Wheel of the Year. Pressing the selected sabbat clears it. */
export const SabbatWheel = memo(function SabbatWheel({
  value,
  onChange,
}: FieldProps<Sabbat | null>): ReactElement {
  const size = useFittedSize(MAX_WHEEL_SIZE);
  const now = useNow();
  const hemisphere = useContext(HemisphereContext);
  const { formatDate } = useDateFormatter();
  return (
    <View role="radiogroup" aria-label={t('ritual.wheel')} style={styles.wheel}>
      <WheelFace size={size} selectedSabbat={value} />
      <AppText
        variant="fixed"
        color={value ? 'accent' : 'textSecondary'}
        aria-live="polite"
        style={styles.hubCaption}
      >
        {value
          ? formatDate(
              getNextSabbatDate(value, now, hemisphere),
              'dayMonthLong',
            )
          : t('ritual.noSabbatHint')}
      </AppText>
      {SABBATS.map(sabbat => (
        <SabbatOption
          key={sabbat}
          sabbat={sabbat}
          wheelSize={size}
          isSelected={sabbat === value}
          onPress={() => onChange(sabbat === value ? null : sabbat)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', alignItems: 'center' },
  hubCaption: { position: 'absolute', top: '51%' },
  option: {
    position: 'absolute',
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: spacing.xs,
  },
  // Wider than its target, so that an enlarged name stays on one line.
  optionName: { width: OPTION_SIZE + spacing.gutter },
});
