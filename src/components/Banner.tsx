import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'info',
  action,
}: BannerProps): ReactElement {
  return (
    <Card
      isHighlighted
      style={[styles.banner, tone === 'error' && styles.error]}
    >
      <Icon name={icon} color={tone === 'error' ? 'danger' : 'accent'} />
      <View style={styles.content}>
        <AppText variant="label" role="alert">
          {message}
        </AppText>
        {action && (
          <Button variant="compact" {...action} style={styles.action} />
        )}
      </View>
    </Card>
  );
}

/** A quiet explanatory line with a small icon. */
export function Hint({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.content}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  error: { borderColor: colors.dangerBorder },
  content: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
