import { boolean, object, string } from 'yup';
import { SABBATS, type Sabbat } from '../../data/sabbats';
import { createListSchema, createTextSchema, LIMITS } from '../validation';
import type { DetailsDefinition } from './DetailsDefinition';

export interface RitualStep {
  /** Unique within the ritual, and stable when steps are reordered. */
  id: string;
  text: string;
  done: boolean;
}

/** The ritual's notes are the entry's `body`. */
export interface RitualDetails {
  sabbat: Sabbat | null;
  steps: RitualStep[];
}

const stepSchema = object({
  id: string().required(),
  text: createTextSchema(LIMITS.paragraphLength),
  done: boolean().defined(),
});

export const ritualDefinition: DetailsDefinition<RitualDetails> = {
  emptyDetails: { sabbat: null, steps: [] },
  schema: object({
    sabbat: string().oneOf(SABBATS).nullable().defined(),
    steps: createListSchema(stepSchema, LIMITS.stepCount),
  }),
  normalizeDetails: details => ({
    ...details,
    steps: details.steps
      .map(step => ({ ...step, text: step.text.trim() }))
      .filter(step => step.text !== ''),
  }),
  listSearchFields: details => [
    ...details.steps.map(step => step.text),
    details.sabbat ?? '',
  ],
};

export function countDoneSteps(steps: RitualStep[]): number {
  return steps.filter(step => step.done).length;
}

export function setStepDone(
  details: RitualDetails,
  stepId: string,
  done: boolean,
): RitualDetails {
  return {
    ...details,
    steps: details.steps.map(step =>
      step.id === stepId ? { ...step, done } : step,
    ),
  };
}

export function moveStep(
  steps: RitualStep[],
  fromIndex: number,
  toIndex: number,
): RitualStep[] {
  const reorderedSteps = steps.filter((_, index) => index !== fromIndex);
  reorderedSteps.splice(toIndex, 0, steps[fromIndex]);
  return reorderedSteps;
}
