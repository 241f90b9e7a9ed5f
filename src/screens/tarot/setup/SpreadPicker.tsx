import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { AppText, Card, Icon, PressTarget, Section } from '../../../components';
import { SPREAD_IDS, SPREADS, type SpreadId } from '../../../data/spreads';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatCardCount } from '../tarotText';
import { SpreadDiagram } from './SpreadDiagram';

interface SpreadPickerProps {
  value: SpreadId;
  isDisabled: boolean;
  isSpreadLocked(spreadId: SpreadId): boolean;
  onChange(spreadId: SpreadId): void;
}

export function SpreadPicker({
  value,
  isDisabled,
  isSpreadLocked,
  onChange,
}: SpreadPickerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  // A resumed draft can start on a spread that is beyond the edge of the screen.
  function scrollToOption({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    const x = layout.x + layout.width + spacing.xxxl - windowWidth;
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <Section title={t('tarot.spread')} note={formatCardCount(value)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('tarot.spread')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.options}
      >
        {SPREAD_IDS.map(spreadId => {
          const { name } = SPREADS[spreadId];
          const isSelected = spreadId === value;
          const isLocked = isSpreadLocked(spreadId);
          return (
            <PressTarget
              key={spreadId}
              role="radio"
              aria-label={isLocked ? t('tarot.lockedSpread', { name }) : name}
              aria-checked={isSelected}
              accessibilityHint={formatCardCount(spreadId)}
              disabled={isDisabled}
              onLayout={isSelected ? scrollToOption : undefined}
              onPress={() => onChange(spreadId)}
            >
              <Card isHighlighted={isSelected} style={styles.option}>
                <SpreadDiagram spreadId={spreadId} isFilled={isSelected} />
                <AppText
                  variant="caption"
                  color={isSelected ? 'accent' : 'text'}
                >
                  {name}
                </AppText>
                {isLocked && (
                  <View style={styles.lock}>
                    <Icon name="lock-outline" size={14} color="textSecondary" />
                  </View>
                )}
              </Card>
            </PressTarget>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  options: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  option: {
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 100,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  lock: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
