import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { pressedStyle, radius, space, themed, TOUCH_SIZE } from './theme';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChoicesProps<T> {
  label: string;
  options: readonly Option<T>[];
  /** A list when several can be chosen. */
  chosen: T | readonly T[] | undefined;
  onPress: (value: T) => unknown;
}

export function Choices<T extends string | number>({ label, options, chosen, onPress }: ChoicesProps<T>): ReactNode {
  const styles = useStyles();
  const several = typeof chosen === 'object';
  return (
    <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const checked = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Pressable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={checked}
            onPress={() => void onPress(option.value)}
            style={({ pressed }) => [styles.choice, checked && styles.checked, pressed && pressedStyle]}
          >
            <Text variant={checked ? 'strong' : 'body'} color={checked ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => void onChange(!checked)}
      style={({ pressed }) => [styles.checkbox, pressed && pressedStyle]}
    >
      <Icon glyph={checked ? SquareCheck : Square} color={checked ? 'accent' : 'muted'} size={24} />
      <Text>{label}</Text>
    </Pressable>
  );
}

const useStyles = themed((colors) => ({
  choice: {
    minHeight: TOUCH_SIZE,
    minWidth: 52,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  checkbox: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
