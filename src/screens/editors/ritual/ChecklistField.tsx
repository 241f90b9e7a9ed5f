import {
  memo,
  useCallback,
  useContext,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import {
  Card,
  ListRow,
  ScrollRefContext,
  Section,
  type FieldProps,
} from '../../../components';
import { moveStep, type RitualStep } from '../../../domain/entry/ritual';
import { LIMITS } from '../../../domain/validation';
import { useListField } from '../../../hooks/form/useListField';
import { useServices } from '../../../hooks/useAppRuntime';
import { t } from '../../../i18n';
import { formatStepProgress } from '../../../i18n/formatStepProgress';
import { durations } from '../../../theme';
import { StepMenu } from './StepMenu';
import { DRAG_DELAY_MS, StepRow } from './StepRow';

/** Steps that can be written, checked and dragged into order. */
export const ChecklistField = memo(function ChecklistField(
  field: FieldProps<RitualStep[]>,
): ReactElement {
  const { random } = useServices();
  const scrollRef = useContext(ScrollRefContext);
  const { error, addedIndex, addItem, updateItem, removeItem } = useListField(
    field,
    LIMITS.stepCount,
  );
  // `index` outlives `isVisible`, so that the sheet keeps its rows while it closes.
  const [menu, setMenu] = useState({ index: 0, isVisible: false });
  const steps = field.value;

  const addStep = useCallback(
    () => addItem({ id: random.createId(), text: '', done: false }),
    [addItem, random],
  );
  const openMenu = useCallback(
    (index: number) => setMenu({ index, isVisible: true }),
    [],
  );

  function reorderSteps(fromIndex: number, toIndex: number): void {
    field.onChange(moveStep(steps, fromIndex, toIndex));
  }

  return (
    <Section
      title={t('ritual.steps')}
      note={steps.length > 0 ? formatStepProgress(steps) : undefined}
      error={error}
    >
      <Card style={styles.card}>
        {steps.length > 0 && (
          <Sortable.Grid
            data={steps}
            customHandle
            scrollableRef={scrollRef}
            dragActivationDelay={DRAG_DELAY_MS}
            activationAnimationDuration={durations.fast}
            activeItemScale={1.03}
            enableActiveItemSnap={false}
            overDrag="none"
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ fromIndex, toIndex }) =>
              reorderSteps(fromIndex, toIndex)
            }
            renderItem={({ item: step, index }) => (
              <StepRow
                step={step}
                index={index}
                autoFocus={index === addedIndex}
                error={field.itemErrors?.[index]}
                updateItem={updateItem}
                removeItem={removeItem}
                onSubmit={
                  index === steps.length - 1 && step.text !== ''
                    ? addStep
                    : undefined
                }
                onOpenMenu={openMenu}
              />
            )}
          />
        )}
        <ListRow
          icon="plus"
          color="accent"
          title={t('ritual.addStep')}
          onPress={addStep}
        />
        <StepMenu
          {...menu}
          stepCount={steps.length}
          onMove={reorderSteps}
          onRemove={removeItem}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
