import type { Language } from './types';

export const language: Language = {
  preferred: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  // Without this, kanji can take Chinese shapes.
  declare(locale) {
    document.documentElement.lang = locale;
  },
};
