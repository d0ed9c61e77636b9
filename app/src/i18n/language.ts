import { locales, type Locale } from '@pilates/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { language } from '../platform/language';
import { preferences } from '../platform/preferences';
import type { Strings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

const loaders: Record<Locale, () => Promise<{ strings: Strings }>> = {
  en: () => import('./en'),
  ko: () => import('./ko'),
  ja: () => import('./ja'),
};

/** Each in its own language, so that she can find hers. */
export const languageOptions = [
  { value: 'ko', label: '한국어' },
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

const isLocale = (code: string | undefined): code is Locale => locales.some((locale) => locale === code);

export const currentLocale = (): Locale => [preferences.read('locale'), ...language.preferred()].find(isLocale) ?? 'en';

export async function speak(locale: Locale): Promise<void> {
  const { strings } = await loaders[locale]();
  // React escapes what it shows.
  if (!i18next.isInitialized)
    await i18next.use(initReactI18next).init({ resources: {}, interpolation: { escapeValue: false } });
  i18next.addResourceBundle(locale, 'translation', strings);
  preferences.write('locale', locale);
  language.declare(locale);
  await i18next.changeLanguage(locale);
}
