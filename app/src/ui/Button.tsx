import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { pressedStyle, radius, space, TOUCH_SIZE, useColors } from './theme';

const looks = {
  primary: { ink: 'onAccent', ground: 'accent' },
  soft: { ink: 'accent', ground: 'accentSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  plain: { ink: 'accent', ground: undefined },
  bare: { ink: 'text', ground: undefined },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof looks;
  icon?: Glyph;
  /** The label is then only its accessible name. */
  iconOnly?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, look = 'soft', icon, iconOnly, grow, disabled }: ButtonProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = looks[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        !iconOnly && styles.labelled,
        grow && styles.grow,
        ground && { backgroundColor: colors[ground] },
        (pressed || disabled) && pressedStyle,
      ]}
    >
      {icon && <Icon glyph={icon} color={ink} size={iconOnly ? 22 : 18} />}
      {!iconOnly && (
        <Text variant="strong" color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  labelled: { paddingHorizontal: space.md, paddingVertical: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { textAlign: 'center' },
});
