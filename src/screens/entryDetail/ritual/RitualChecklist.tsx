import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, PressTarget, RowGroup, Section } from '../../../components';
import { StepCheckIcon } from '../../../components/StepCheckIcon';
import { countDoneSteps, type RitualStep } from '../../../domain/entry/ritual';
import { useRunOperation } from '../../../hooks/useRunOperation';
import { t } from '../../../i18n';
import { formatStepProgress } from '../../../i18n/formatStepProgress';
import { setRitualStepDone } from '../../../operations/setRitualStepDone';
import { colors, radii } from '../../../theme';

interface RitualChecklistProps {
  entryId: string;
  steps: RitualStep[];
}

/** Saves each check at once. */
export function RitualChecklist({
  entryId,
  steps,
}: RitualChecklistProps): ReactElement {
  const runOperation = useRunOperation();
  const donePercent = (100 * countDoneSteps(steps)) / steps.length;
  return (
    <Section title={t('ritual.steps')} note={formatStepProgress(steps)}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${donePercent}%` }]} />
      </View>
      <RowGroup>
        {steps.map(({ id, text, done }) => (
          <PressTarget
            key={id}
            role="checkbox"
            aria-label={text}
            aria-checked={done}
            onPress={() =>
              runOperation(context =>
                setRitualStepDone(context, entryId, id, !done),
              )
            }
          >
            <ListRow
              leading={<StepCheckIcon isDone={done} />}
              title={text}
              color={done ? 'textSecondary' : 'text'}
            />
          </PressTarget>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  progress: {
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
