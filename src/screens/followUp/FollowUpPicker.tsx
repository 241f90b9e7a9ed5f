import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipRow,
  Hint,
  MoonDisc,
  RowGroup,
  Section,
  type FieldProps,
} from '../../components';
import {
  computeDueAt,
  getFollowUpIssueCode,
  getTimingKey,
  type FollowUpAnchor,
  type FollowUpInput,
  type FollowUpTiming,
} from '../../domain/followUp/followUpInput';
import { getNotificationContent } from '../../domain/followUp/notificationContent';
import {
  PRESET_OFFSET_MINUTES,
  splitOffset,
} from '../../domain/followUp/offset';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatIssue } from '../../i18n/formatIssue';
import { CustomOffsetField } from './CustomOffsetField';
import { FollowUpRow } from './FollowUpRow';

const PRESET_TIMINGS = PRESET_OFFSET_MINUTES.map(
  (offsetMinutes): FollowUpTiming => ({ kind: 'offset', offsetMinutes }),
);
const MOON_TIMINGS: FollowUpTiming[] = [
  { kind: 'fullMoon' },
  { kind: 'newMoon' },
];

function formatTiming(timing: FollowUpTiming): string {
  if (timing.kind !== 'offset') {
    return t(timing.kind === 'fullMoon' ? 'moon.next.full' : 'moon.next.new');
  }
  const { count, unit } = splitOffset(timing.offsetMinutes);
  return t(`common.duration.${unit}`, { count });
}

interface FollowUpPickerProps extends FieldProps<FollowUpInput[]> {
  label: string;
  /** ISO 8601. */
  castAt: string;
  countsFrom: FollowUpAnchor['countsFrom'];
  /** Makes a new choice replace the previous one. */
  isSingleChoice?: boolean;
}

export const FollowUpPicker = memo(function FollowUpPicker({
  label,
  castAt,
  countsFrom,
  isSingleChoice = false,
  value,
  onChange,
  itemErrors,
}: FollowUpPickerProps): ReactElement {
  const { random } = useServices();
  const isDiscreet = useAppStore('settings', settings => settings.discreetText);
  // The id of the input that the open custom field edits. It is part of `value` as soon as an amount is typed.
  const [customId, setCustomId] = useState<string | null>(null);
  const isCustomOpen = customId !== null;
  const anchor: FollowUpAnchor = {
    castAt: new Date(castAt),
    now: useNow(),
    countsFrom,
  };

  // A stored follow-up that is due, or whose offset was postponed, no longer stands for its chip.
  function findInput(timing: FollowUpTiming): FollowUpInput | undefined {
    return value.find(({ timing: inputTiming, stored }) => {
      const isCurrent =
        !stored ||
        (timing.kind === 'offset'
          ? stored.isMovable
          : new Date(stored.dueAt) > anchor.now);
      return isCurrent && getTimingKey(inputTiming) === getTimingKey(timing);
    });
  }

  /** Adds or replaces the input with `id`, or removes it when `timing` is null. */
  function setTiming(id: string, timing: FollowUpTiming | null): void {
    const otherInputs = isSingleChoice
      ? []
      : value.filter(input => input.id !== id);
    onChange(
      timing ? [...otherInputs, { id, timing, stored: null }] : otherInputs,
    );
  }

  function chooseTiming(id: string, timing: FollowUpTiming | null): void {
    setTiming(id, timing);
    if (isSingleChoice || id === customId) {
      setCustomId(null);
    }
  }

  function renderChip(timing: FollowUpTiming): ReactElement {
    const input = findInput(timing);
    return (
      <Chip
        key={getTimingKey(timing)}
        label={formatTiming(timing)}
        leading={
          timing.kind === 'offset' ? undefined : (
            <MoonDisc
              elongation={timing.kind === 'fullMoon' ? 180 : 0}
              size={14}
            />
          )
        }
        isSelected={input !== undefined}
        onPress={() =>
          input
            ? chooseTiming(input.id, null)
            : chooseTiming(random.createId(), timing)
        }
        style={styles.chip}
      />
    );
  }

  const rows = value
    .map((input, index) => {
      const code = getFollowUpIssueCode(input, anchor);
      return {
        id: input.id,
        dueAt: code === 'offsetOutOfRange' ? null : computeDueAt(input, anchor),
        error: code ? formatIssue({ code }) : itemErrors?.[index],
      };
    })
    // The custom field shows its own message for an invalid amount.
    .filter(({ id, dueAt }) => dueAt !== null || id !== customId)
    .sort((first, second) => Number(first.dueAt) - Number(second.dueAt));

  return (
    <Section title={label}>
      <ChipRow>
        {PRESET_TIMINGS.map(renderChip)}
        <Chip
          role="button"
          label={t('followUp.custom')}
          aria-expanded={isCustomOpen}
          isSelected={isCustomOpen}
          onPress={() => setCustomId(isCustomOpen ? null : random.createId())}
          style={styles.chip}
        />
      </ChipRow>
      <ChipRow>{MOON_TIMINGS.map(renderChip)}</ChipRow>
      {isCustomOpen && (
        <CustomOffsetField
          onChange={offsetMinutes =>
            setTiming(
              customId,
              offsetMinutes === null ? null : { kind: 'offset', offsetMinutes },
            )
          }
          onDone={() => setCustomId(null)}
        />
      )}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ id, dueAt, error }) => (
            <FollowUpRow
              key={id}
              dueAt={dueAt}
              now={anchor.now}
              error={error}
              onRemove={() => chooseTiming(id, null)}
            />
          ))}
        </RowGroup>
      )}
      <Hint
        icon="eye-off-outline"
        text={t('followUp.wordingHint', {
          body: getNotificationContent(isDiscreet).body,
        })}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
