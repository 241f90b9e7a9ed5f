import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  Banner,
  Button,
  Screen,
  ScrollBody,
  type HeaderProps,
} from '../../components';
import type { DraftForm } from '../../hooks/form/useDraftForm';
import { t } from '../../i18n';
import { CloseFormDialog } from './CloseFormDialog';
import { useStackNavigation } from './useStackNavigation';

export interface FormScreenProps<Values> extends Omit<HeaderProps, 'onClose'> {
  form: DraftForm<Values>;
  saveLabel: string;
  scrollEnabled?: boolean;
  children: ReactNode;
}

/** The header, scrolling fields, save button and close prompt of a draft form. `subtitle` defaults to the draft status. */
export function FormScreen<Values>({
  form,
  saveLabel,
  subtitle,
  scrollEnabled,
  children,
  ...headerProps
}: FormScreenProps<Values>): ReactElement {
  const navigation = useStackNavigation();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasFailed = form.status === 'failed';
  const draftText =
    form.draftStatus === 'none'
      ? undefined
      : t(`editor.draft.${form.draftStatus}`);
  return (
    <Screen
      {...headerProps}
      subtitle={
        form.draftStatus === 'failed' ? draftText : (subtitle ?? draftText)
      }
      onClose={headerProps.onBack ? undefined : navigation.goBack}
      footer={
        <>
          {/* Above the keyboard, the banner would cover the focused field. */}
          {hasFailed && !isKeyboardVisible && (
            <Banner tone="error" message={t('editor.saveFailed')} />
          )}
          <Button
            label={hasFailed ? t('common.tryAgain') : saveLabel}
            isBusy={form.status === 'saving'}
            onPress={() => {
              Keyboard.dismiss();
              form.submitForm();
            }}
          />
        </>
      }
    >
      <ScrollBody
        invalidSubmitCount={form.invalidSubmitCount}
        scrollEnabled={scrollEnabled}
      >
        {children}
      </ScrollBody>
      <CloseFormDialog form={form} />
    </Screen>
  );
}
