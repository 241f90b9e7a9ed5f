import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ButtonRow, Sheet } from '../../components';
import type { FollowUpInput } from '../../domain/followUp/followUpInput';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { postponeFollowUp, skipFollowUp } from '../../operations/deferFollowUp';
import type { OperationContext } from '../../operations/OperationContext';
import { isValidOffset } from '../../domain/followUp/offset';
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
  const runOperation = useRunOperation();
  const [isVisible, setIsVisible] = useState(false);
  const [inputs, setInputs] = useState<FollowUpInput[]>([]);
  const timing = inputs.at(0)?.timing;
  const canPostpone =
    timing !== undefined &&
    (timing.kind !== 'offset' || isValidOffset(timing.offsetMinutes));

  async function deferFollowUp(
    operation: (context: OperationContext) => Promise<void>,
    message: string,
  ): Promise<void> {
    setIsVisible(false);
    if (isVisible && (await runOperation(operation, message))) {
      onDeferred?.();
    }
  }

  return (
    <>
      <Button
        variant={variant}
        label={t('followUp.defer.open')}
        onPress={() => setIsVisible(true)}
        style={style}
      />
      <Sheet
        isVisible={isVisible}
        title={t('followUp.defer.title')}
        onClose={() => setIsVisible(false)}
        onHidden={() => setInputs([])}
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
              disabled={!canPostpone}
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
