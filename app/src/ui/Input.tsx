import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, themed, TOUCH_SIZE, useColors } from './theme';

/** It never limits or reformats text, which would break a syllable that is still being composed. */
export function Input({
  label,
  invalid,
  style,
  ...props
}: TextInputProps & { label: string; invalid?: boolean }): ReactNode {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      {...props}
      style={[styles.box, styles.text, props.multiline && styles.multiline, invalid && styles.invalid, style]}
    />
  );
}

export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // Under 16, Safari on an iPhone zooms in on the field.
  text: { fontSize: 17, color: colors.text },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  active: { borderColor: colors.accent },
}));
