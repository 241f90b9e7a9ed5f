import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText, Button, Emblem, Screen } from '../../components';
import { requiresPasscode, shouldOpenPrompt } from '../../domain/lock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const EMBLEM_HEIGHT_RATIO = 0.22;

/** Android Back leaves the app, and never reaches the hidden navigator. */
function handleBackPress(): boolean {
  BackHandler.exitApp();
  return true;
}

export function LockScreen(): ReactElement {
  const { height } = useSafeAreaFrame();
  const requestUnlock = useAppStore('lock', state => state.requestUnlock);
  const hasFailed = useAppStore('lock', state => state.failureCount > 0);
  const isPasscodeRequired = useAppStore('lock', requiresPasscode);
  const shouldPrompt = useAppStore('lock', shouldOpenPrompt);
  const failureMessage = hasFailed
    ? t(isPasscodeRequired ? 'lock.passcodeRequired' : 'lock.failed')
    : undefined;
  useAnnouncement(failureMessage);

  useEffect(() => {
    Keyboard.dismiss();
    // A hidden screen can still focus an input, as when a picker's result arrives.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, []);

  // A prompt can fail before React renders it as open. isPasscodeRequired then starts the fallback.
  useEffect(() => {
    if (shouldPrompt) {
      requestUnlock('biometric', t('lock.prompt.unlock'));
    }
  }, [shouldPrompt, isPasscodeRequired, requestUnlock]);

  return (
    <Screen
      footer={
        <>
          <Button
            variant="text"
            label={t('lock.usePasscode')}
            onPress={() => requestUnlock('passcode', t('lock.prompt.unlock'))}
          />
          <Button
            icon={isPasscodeRequired ? 'dialpad' : 'fingerprint'}
            label={t('lock.unlock')}
            onPress={() => requestUnlock('biometric', t('lock.prompt.unlock'))}
          />
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <Emblem size={Math.round(height * EMBLEM_HEIGHT_RATIO)} />
        <AppText variant="wordmark" role="heading" style={styles.wordmark}>
          {t('common.appName')}
        </AppText>
        <AppText variant="italic" color="textSecondary" align="center">
          {t('lock.locked')}
        </AppText>
        <AppText
          variant="label"
          color="danger"
          align="center"
          style={styles.failure}
        >
          {failureMessage}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
  wordmark: { marginTop: spacing.xl, marginBottom: spacing.xs },
  // Reserves two lines, so that a failure does not move the emblem.
  failure: { minHeight: spacing.xxxl, marginTop: spacing.lg },
});
