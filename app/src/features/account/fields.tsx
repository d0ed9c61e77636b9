import { MIN_PASSWORD_LENGTH } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/fields';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField({ readOnly }: { readOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      readOnly={readOnly}
    />
  );
}

export function PasswordField({
  name = 'password',
  label,
  isNew,
}: {
  name?: string;
  label: string;
  isNew?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      submits
      secureTextEntry
      name={name}
      label={label}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint', { n: MIN_PASSWORD_LENGTH }) : undefined}
    />
  );
}
