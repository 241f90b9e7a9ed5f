import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem, EmptyState, Screen, ScrollBody } from '../../components';
import type { StartupFailure } from '../../hooks/useStartup';
import { t } from '../../i18n';

interface StartupScreenProps {
  failure: StartupFailure | undefined;
  onRetry(): void;
}

export function StartupScreen({
  failure,
  onRetry,
}: StartupScreenProps): ReactElement {
  return (
    <Screen>
      <ScrollBody style={styles.body}>
        <Emblem size={160} />
        {failure && (
          <View>
            <EmptyState
              title={t(`common.openError.${failure}.title`)}
              message={t(`common.openError.${failure}.message`)}
              action={{ label: t('common.tryAgain'), onPress: onRetry }}
            />
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center' },
});
