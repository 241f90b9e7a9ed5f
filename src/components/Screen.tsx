import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { Header, type HeaderProps } from './Header';
import { NightSky } from './NightSky';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps extends Partial<HeaderProps> {
  /** The primary button. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset of a tab. */
  isTab?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  footer,
  isTab = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View style={styles.screen}>
      <NightSky />
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
          },
        ]}
      >
        {title !== undefined && <Header title={title} {...headerProps} />}
        <View style={styles.content}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    backgroundColor: colors.backgroundTop,
    overflow: 'hidden',
  },
  content: { flex: 1 },
});
