import { memo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../theme';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { Section } from './Section';

export interface PlainInputProps extends Omit<
  TextInputProps,
  'value' | 'onChange'
> {
  label: string;
  value: string;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
}

/** An input without a frame, for use inside a row. It has no `maxLength`, so text is never cut. */
export function PlainInput({
  label,
  onChange,
  style,
  ...inputProps
}: PlainInputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accentBorder}
      cursorColor={colors.accent}
      keyboardAppearance="dark"
      autoComplete="off"
      maxFontSizeMultiplier={typography.body.maxScale}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multilineInput,
        style,
      ]}
    />
  );
}

interface TextFieldProps extends PlainInputProps, FieldProps<string> {
  note?: string;
  isLabelHidden?: boolean;
  /** Makes the field multiline, and at least this many lines high. */
  minLineCount?: number;
}

export const TextField = memo(function TextField({
  note,
  isLabelHidden = false,
  minLineCount,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const field = (
    <View style={styles.field}>
      <PlainInput
        multiline={minLineCount !== undefined}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.frame,
          { minHeight: FRAME_HEIGHT + LINE_HEIGHT * (minLineCount ?? 1) },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
  return isLabelHidden ? (
    field
  ) : (
    <Section title={inputProps.label} note={note}>
      {field}
    </Section>
  );
});

const LINE_HEIGHT = 24;
const FRAME_HEIGHT = 30;

const styles = StyleSheet.create({
  // iOS misplaces the text of a single-line input that has a lineHeight.
  input: {
    ...typography.body.style,
    lineHeight: undefined,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multilineInput: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  field: { gap: spacing.sm },
  frame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
