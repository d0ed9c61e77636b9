import { accountSchemas, check } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../data/account';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/FormScreen';
import { currentLocale } from '../../i18n/language';
import { authenticate } from './authenticate';
import { EmailField, PasswordField } from './fields';
import { ServerAddressField } from './ServerAddressField';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('account.signUp')}
      submitLabel={t('account.signUp')}
      initialValues={{ displayName: '', email: '', password: '' }}
      validate={(values) => check(accountSchemas.signUp, values).problems}
      onSubmit={(values) => authenticate('sign-up', { ...values, locale: currentLocale(), timeZone: deviceTimeZone() })}
    >
      <ServerAddressField />
      <TextField name="displayName" label={t('account.displayName')} autoComplete="name" />
      <EmailField />
      <PasswordField isNew label={t('account.password')} />
    </FormScreen>
  );
}
