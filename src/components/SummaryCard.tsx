import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

export interface SummaryCardProps {
  leading: ReactNode;
  title: string;
  caption: string;
  /** Read by a screen reader after the title and caption. */
  hint?: string;
  trailingIcon?: IconName;
  /** A separate control beside the pressable area. It wraps beneath it when the card is narrow. */
  action?: ReactNode;
  isHighlighted?: boolean;
  onPress(): void;
}

/** A pressable card with a picture, a title and a caption. */
export function SummaryCard({
  leading,
  title,
  caption,
  hint,
  trailingIcon,
  action,
  isHighlighted,
  onPress,
}: SummaryCardProps): ReactElement {
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <PressTarget
        aria-label={[title, caption, hint].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        {trailingIcon && <Icon name={trailingIcon} />}
      </PressTarget>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
  },
  text: { flex: 1 },
});
