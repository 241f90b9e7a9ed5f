import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Emblem, Screen } from '../../components';
import { spacing } from '../../theme';

/** The emblem on the night sky, with no journal content. */
export function SplashScreen({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.body}>
        <Emblem size={160} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
});
