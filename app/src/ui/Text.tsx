import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useColors, type ColorName } from './theme';

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps & { variant?: keyof typeof typeScale; color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[typeScale[variant], { color: colors[color], flexShrink: 1 }, style]}
    />
  );
}
