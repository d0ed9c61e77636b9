import { getLocales } from 'react-native-localize';
import type { Language } from './types';

export const language: Language = {
  preferred: () => getLocales().map(({ languageCode }) => languageCode),
  // Phones choose Chinese, Japanese or Korean letter shapes from the system's own list of languages.
  declare: () => undefined,
};
