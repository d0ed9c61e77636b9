import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { pressedStyle, space } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The row's answer, shown at its end. */
  value?: string;
  icon?: Glyph;
  onPress: () => unknown;
  children?: ReactNode;
}

export function ListRow({ title, subtitle, value, icon, onPress, children }: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {icon && <Icon glyph={icon} color="accent" />}
      <Column grow gap="xs">
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {!!value && (
        <Text variant="caption" color="muted">
          {value}
        </Text>
      )}
      <Icon glyph={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.md, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
