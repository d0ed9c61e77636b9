import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  line: '#E4E0D7',
  text: '#1D2522',
  muted: '#5C6661',
  accent: '#1F6B5A',
  onAccent: '#FFFFFF',
  accentSoft: '#E2F0EB',
  caution: '#8A4B08',
  cautionSoft: '#FCEFD9',
  danger: '#B3362B',
  dangerSoft: '#FBE7E4',
  scrim: '#00000066',
};

const dark: Colors = {
  background: '#121715',
  surface: '#1C2320',
  line: '#2E3834',
  text: '#ECF0EE',
  muted: '#A2ADA8',
  accent: '#7CCDB7',
  onAccent: '#0C211B',
  accentSoft: '#1D3730',
  caution: '#F0BE75',
  cautionSoft: '#3A2C15',
  danger: '#F29B91',
  dangerSoft: '#40201C',
  scrim: '#00000099',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** A text colour and the ground that it is readable on. */
export const tones = {
  neutral: { ink: 'muted', ground: 'line' },
  accent: { ink: 'accent', ground: 'accentSoft' },
  caution: { ink: 'caution', ground: 'cautionSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
} as const;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { card: 16, control: 12, pill: 999 };
export const TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const pressedStyle = { opacity: 0.6 };

export const typeScale = {
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

/** Whether a list and its detail fit side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 840;

/** Builds a style sheet for light and for dark, and returns the hook that picks one. */
export function themed<const T extends Record<string, ViewStyle | TextStyle>>(build: (colors: Colors) => T): () => T {
  const [lightSheet, darkSheet] = [light, dark].map((colors) => StyleSheet.create(build(colors) as never) as T) as [
    T,
    T,
  ];
  return function useStyles() {
    return useColors() === dark ? darkSheet : lightSheet;
  };
}
