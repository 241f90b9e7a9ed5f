import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ChoiceChips,
  FieldError,
  TextField,
} from '../../components';
import {
  isValidOffset,
  OFFSET_UNITS,
  parseOffsetMinutes,
  type OffsetUnit,
} from '../../domain/followUp/offset';
import { t } from '../../i18n';
import { spacing } from '../../theme';

function getAmountError(amountText: string, unit: OffsetUnit): string | null {
  if (amountText.trim() === '') {
    return null;
  }
  const offsetMinutes = parseOffsetMinutes(amountText, unit);
  if (offsetMinutes === null) {
    return t('followUp.amountInvalid');
  }
  return isValidOffset(offsetMinutes) ? null : t('validation.offsetOutOfRange');
}

interface CustomOffsetFieldProps {
  /** Receives null for a blank amount. Text that is not a whole number gives 0, which fails validation. */
  onChange(offsetMinutes: number | null): void;
  onDone(): void;
}

export function CustomOffsetField({
  onChange,
  onDone,
}: CustomOffsetFieldProps): ReactElement {
  const [amountText, setAmountText] = useState('');
  const [unit, setUnit] = useState<OffsetUnit>('days');
  const error = getAmountError(amountText, unit);

  function updateOffset(nextText: string, nextUnit: OffsetUnit): void {
    setAmountText(nextText);
    setUnit(nextUnit);
    onChange(
      nextText.trim() === ''
        ? null
        : (parseOffsetMinutes(nextText, nextUnit) ?? 0),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.amountRow}>
        <View style={styles.amount}>
          <TextField
            label={t('followUp.amount')}
            isLabelHidden
            placeholder={t('followUp.amountPlaceholder')}
            inputMode="numeric"
            autoFocus
            value={amountText}
            onChange={text => updateOffset(text, unit)}
          />
        </View>
        <Button
          variant="compact"
          label={t('common.done')}
          disabled={error !== null}
          onPress={onDone}
        />
      </View>
      {error !== null && <FieldError message={error} />}
      <ChoiceChips
        label={t('followUp.unitLabel')}
        options={OFFSET_UNITS}
        value={unit}
        getOptionLabel={option => t(`followUp.unit.${option}`)}
        onChange={option => updateOffset(amountText, option)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  amountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1 },
});
