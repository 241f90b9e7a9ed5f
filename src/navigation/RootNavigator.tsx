import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { EditorScreen } from '../screens/editors/EditorScreen';
import { EntryDetailScreen } from '../screens/entryDetail/EntryDetailScreen';
import { EntryTypePickerScreen } from '../screens/entryTypePicker/EntryTypePickerScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VoiceRecorderScreen } from '../screens/voice/VoiceRecorderScreen';
import { colors, durations } from '../theme';
import type { StackParams } from './routes';
import { renderOverlayScope } from './ScreenOverlayScope';
import { TabNavigator } from './TabNavigator';
import { useNotificationTap } from './useNotificationTap';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.backgroundTop,
    card: colors.backgroundTop,
  },
};

const FADE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: durations.fast,
};

// iOS can freeze when a prevented edge swipe opens a modal. The swipe would also compete with drawing and dragging.
const FORM_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  useNotificationTap(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderOverlayScope}
        screenOptions={{
          headerShown: false,
          ...(isMotionReduced && FADE_OPTIONS),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="EntryTypePicker"
          component={EntryTypePickerScreen}
        />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="EntryDetail"
          component={EntryDetailScreen}
          options={FADE_OPTIONS}
        />
        <Stack.Screen
          name="Review"
          component={ReviewScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="VoiceRecorder"
          component={VoiceRecorderScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
