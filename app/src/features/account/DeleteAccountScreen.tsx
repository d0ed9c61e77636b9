import { accountSchemas, check } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveAccount } from '../../data/account';
import { useWorkspace } from '../../data/workspace';
import { FormScreen } from '../../forms/FormScreen';
import { Banner } from '../../ui/notices';
import { PasswordField } from './fields';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, account } = useWorkspace();
  async function erase(body: object): Promise<void> {
    await api.call({ method: 'DELETE', path: '/me', body });
    await leaveAccount(account);
  }
  return (
    <FormScreen
      danger
      title={t('account.deleteAccount')}
      submitLabel={t('account.deleteAccount')}
      initialValues={{ password: '' }}
      validate={(values) => check(accountSchemas.deleteAccount, values).problems}
      onSubmit={erase}
    >
      <Banner message={t('account.deleteWarning')} />
      <PasswordField label={t('account.password')} />
    </FormScreen>
  );
}
