import type { ReactElement } from 'react';
import { Screen, ScrollBody, type ScreenProps } from '../../components';
import { t } from '../../i18n';
import type { EntryForm } from '../editors/frame/useEntryForm';
import { CloseFormDialog } from '../shared/CloseFormDialog';
import { useStackNavigation } from '../shared/useStackNavigation';
import { useHardwareBack } from './useHardwareBack';

interface StageScreenProps extends ScreenProps {
  form: EntryForm<'tarot'>;
}

/** The frame of a stage whose footer leads to another stage instead of saving. */
export function StageScreen({
  form,
  subtitle,
  children,
  ...screenProps
}: StageScreenProps): ReactElement {
  const navigation = useStackNavigation();
  useHardwareBack(screenProps.onBack);
  return (
    <Screen
      {...screenProps}
      subtitle={
        form.draftStatus === 'failed' ? t('editor.draft.failed') : subtitle
      }
      onClose={screenProps.onBack ? undefined : navigation.goBack}
    >
      <ScrollBody>{children}</ScrollBody>
      <CloseFormDialog form={form} />
    </Screen>
  );
}
