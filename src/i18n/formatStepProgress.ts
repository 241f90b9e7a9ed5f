import { countDoneSteps, type RitualStep } from '../domain/entry/ritual';
import { t } from '.';

/** For example "2 of 4 done". */
export function formatStepProgress(steps: RitualStep[]): string {
  return t('ritual.progress', {
    doneCount: countDoneSteps(steps),
    stepCount: steps.length,
  });
}
