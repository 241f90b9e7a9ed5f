import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { GradientFill } from './GradientFill';

interface SectionProps {
  title: string;
  /** Short text at the end of the rule, such as "optional". */
  note?: string;
  error?: string;
  children?: ReactNode;
}

/** A gold label with a fading rule, above its content. */
export function Section({
  title,
  note,
  error,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText
          variant="section"
          color="accent"
          role="heading"
          style={styles.text}
        >
          {title}
        </AppText>
        <View style={styles.rule}>
          <GradientFill gradient="rule" direction="horizontal" />
        </View>
        {note ? (
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1 },
});
