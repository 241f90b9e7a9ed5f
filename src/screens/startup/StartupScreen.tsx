import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components';
import type { StartupFailure } from '../../hooks/useStartup';
import { t } from '../../i18n';
import { SplashScreen } from './SplashScreen';

interface StartupScreenProps {
  failure: StartupFailure | undefined;
  onRetry(): void;
}

export function StartupScreen({
  failure,
  onRetry,
}: StartupScreenProps): ReactElement {
  return (
    <SplashScreen>
      {failure && (
        <View>
          <EmptyState
            title={t(`common.openError.${failure}.title`)}
            message={t(`common.openError.${failure}.message`)}
            action={{ label: t('common.tryAgain'), onPress: onRetry }}
          />
        </View>
      )}
    </SplashScreen>
  );
}
