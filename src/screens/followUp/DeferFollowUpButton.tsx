import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ButtonRow, Sheet, useActionAfterHide } from '../../components';
import {
  listFollowUpIssues,
  type FollowUpInput,
} from '../../domain/followUp/followUpInput';
import { useServices } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { postponeFollowUp, skipFollowUp } from '../../operations/deferFollowUp';
import type { OperationContext } from '../../operations/OperationContext';
import { FollowUpPicker } from './FollowUpPicker';

interface DeferFollowUpButtonProps {
  followUpId: string;
  castAt: string;
  variant: 'compact' | 'text';
  style?: StyleProp<ViewStyle>;
  onDeferred?(): void;
}

/** Opens a sheet that postpones or skips a due follow-up. */
export function DeferFollowUpButton({
  followUpId,
  castAt,
  variant,
  style,
  onDeferred,
}: DeferFollowUpButtonProps): ReactElement {
  const { clock } = useServices();
  const runOperation = useRunOperation();
  const [isVisible, setIsVisible] = useState(false);
  const [inputs, setInputs] = useState<FollowUpInput[]>([]);
  const { closeThenRun, onHidden } = useActionAfterHide(() =>
    setIsVisible(false),
  );
  const issues = listFollowUpIssues(inputs, {
    castAt: new Date(castAt),
    now: clock.getNow(),
    countsFrom: 'now',
  });

  function openSheet(): void {
    setInputs([]);
    setIsVisible(true);
  }

  function deferFollowUp(
    operation: (context: OperationContext) => Promise<void>,
    message: string,
  ): void {
    closeThenRun(async () => {
      if (await runOperation(operation, message)) {
        onDeferred?.();
      }
    });
  }

  return (
    <>
      <Button
        variant={variant}
        label={t('followUp.defer.open')}
        onPress={openSheet}
        style={style}
      />
      <Sheet
        isVisible={isVisible}
        title={t('followUp.defer.title')}
        onClose={() => setIsVisible(false)}
        onHidden={onHidden}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('followUp.defer.skip')}
              onPress={() =>
                deferFollowUp(
                  context => skipFollowUp(context, followUpId),
                  t('followUp.defer.skipped'),
                )
              }
            />
            <Button
              label={t('followUp.defer.postpone')}
              disabled={inputs.length === 0 || issues.length > 0}
              onPress={() =>
                deferFollowUp(
                  context =>
                    postponeFollowUp(
                      context,
                      followUpId,
                      inputs[0],
                      new Date(castAt),
                    ),
                  t('followUp.defer.postponed'),
                )
              }
            />
          </ButtonRow>
        }
      >
        <FollowUpPicker
          label={t('followUp.defer.pickerLabel')}
          castAt={castAt}
          countsFrom="now"
          isSingleChoice
          value={inputs}
          onChange={setInputs}
        />
      </Sheet>
    </>
  );
}
