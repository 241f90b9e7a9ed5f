import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Section,
  TextField,
  type PlainInputProps,
} from '../../components';
import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../theme';

interface PassphraseFieldProps extends PlainInputProps {
  note?: string;
  error?: string;
}

export function PassphraseField({
  note,
  error,
  ...inputProps
}: PassphraseFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const { label } = inputProps;
  return (
    <Section title={label} note={note} error={error}>
      <View style={styles.field}>
        <TextField
          {...inputProps}
          isLabelHidden
          secureTextEntry={!isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={[styles.input, error !== undefined && styles.invalid]}
        />
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          iconSize={22}
          color="textSecondary"
          label={t(`backup.passphrase.${isRevealed ? 'hide' : 'show'}`, {
            label,
          })}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingRight: sizes.touchTarget + spacing.sm },
  invalid: { borderColor: colors.danger },
  revealButton: { position: 'absolute', right: spacing.xs },
});
