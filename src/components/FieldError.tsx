import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollToErrorContext } from './ScrollBody';

export function FieldError({ message }: { message: string }): ReactElement {
  const scrollToError = useContext(ScrollToErrorContext);
  const viewRef = useRef<View>(null);
  useEffect(
    () => scrollToError(viewRef.current, message),
    [scrollToError, message],
  );

  return (
    <View ref={viewRef} role="alert" accessible style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: spacing.xs,
  },
  message: { flex: 1 },
});
