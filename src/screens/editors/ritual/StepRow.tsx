import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import {
  Divider,
  FieldError,
  IconButton,
  PlainInput,
  PressTarget,
  RemoveButton,
} from '../../../components';
import { StepCheckIcon } from '../../../components/StepCheckIcon';
import type { RitualStep } from '../../../domain/entry/ritual';
import type { ListField } from '../../../hooks/form/useListField';
import { useServices } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { colors, sizes, spacing } from '../../../theme';

export const DRAG_DELAY_MS = 200;

interface StepRowProps extends Pick<
  ListField<RitualStep>,
  'updateItem' | 'removeItem'
> {
  step: RitualStep;
  index: number;
  autoFocus: boolean;
  error: string | undefined;
  /** Called for Return. Without it, Return closes the keyboard. */
  onSubmit?(): void;
  onOpenMenu(index: number): void;
}

export const StepRow = memo(function StepRow({
  step,
  index,
  autoFocus,
  error,
  updateItem,
  removeItem,
  onSubmit,
  onOpenMenu,
}: StepRowProps): ReactElement {
  const { haptics } = useServices();
  // Sortable delivers `step` one commit late, which would move the caret of a controlled input.
  const [text, setText] = useState(step.text);
  const stepNumber = index + 1;
  const name = t('ritual.stepLabel', { stepNumber });

  function updateText(nextText: string): void {
    setText(nextText);
    updateItem(index, { ...step, text: nextText });
  }

  return (
    <View>
      <View style={styles.row}>
        <PressTarget
          role="checkbox"
          aria-label={t('ritual.stepDone', { stepNumber })}
          aria-checked={step.done}
          onPress={() => updateItem(index, { ...step, done: !step.done })}
          style={styles.checkbox}
        >
          <StepCheckIcon isDone={step.done} />
        </PressTarget>
        <PlainInput
          label={name}
          placeholder={t('ritual.stepPlaceholder')}
          value={text}
          onChange={updateText}
          autoFocus={autoFocus}
          multiline
          enterKeyHint={onSubmit ? 'next' : 'done'}
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onSubmit}
          style={[styles.input, step.done && styles.doneInput]}
        />
        {text === '' ? (
          <RemoveButton itemName={name} onPress={() => removeItem(index)} />
        ) : (
          <Sortable.Handle style={styles.handle}>
            <IconButton
              icon="drag-horizontal-variant"
              iconSize={20}
              color="textSecondary"
              label={t('ritual.moveStep', { stepNumber })}
              onPress={() => onOpenMenu(index)}
              // A long press starts the drag. Handling it also suppresses `onPress` on release.
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={() => haptics.trigger('medium')}
            />
          </Sortable.Handle>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 51 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -10,
  },
  input: { flex: 1 },
  doneInput: { color: colors.textSecondary },
  handle: { marginRight: -spacing.md },
});
