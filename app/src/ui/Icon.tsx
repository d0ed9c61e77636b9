import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawing,
  color = 'text',
  size = 20,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
