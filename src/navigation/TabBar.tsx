import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  AppText,
  GradientFill,
  Icon,
  PressTarget,
  type IconName,
} from '../components';
import { t } from '../i18n';
import { colors, radii, sizes, spacing } from '../theme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'weather-night',
  Browse: 'book-open-page-variant-outline',
  Insights: 'chart-timeline-variant-shimmer',
};

// iOS's home indicator leaves the top of its inset free. Android's buttons fill theirs.
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.lg;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: Math.max(0, insets.bottom - INSET_OVERLAP) },
        ]}
      >
        <GradientFill gradient="tabBar" />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <PressTarget
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
            >
              <Icon name={TAB_ICONS[name]} size={26} color={color} />
              <AppText variant="fixedSmall" color={color}>
                {t(`common.tabs.${name}`)}
              </AppText>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backgroundBottom },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.accentMuted,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
