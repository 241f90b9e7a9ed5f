import { useCallback, useMemo, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary, PressFeedbackContext } from './src/components';
import {
  createDateFormatter,
  DateFormatterContext,
} from './src/i18n/dateFormatter';
import { JournalRoot } from './src/navigation/JournalRoot';
import { recordFailure } from './src/operations/OperationContext';
import type { Services } from './src/services/Services';
import { colors } from './src/theme';

export function App({ services }: { services: Services }): ReactElement {
  const { SafeAreaProvider, haptics, locale } = services;
  const dateFormatter = useMemo(
    () => createDateFormatter(locale.languageTag, locale.uses24HourClock),
    [locale],
  );
  const playPressFeedback = useCallback(
    () => haptics.trigger('light'),
    [haptics],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ErrorBoundary onError={() => recordFailure({ services }, 'render')}>
          {/* Preloading can flash the iOS keyboard at launch. */}
          <KeyboardProvider preload={false}>
            <DateFormatterContext value={dateFormatter}>
              <PressFeedbackContext value={playPressFeedback}>
                <JournalRoot services={services} />
              </PressFeedbackContext>
            </DateFormatterContext>
          </KeyboardProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backgroundTop },
});
