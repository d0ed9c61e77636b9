import { accountSchemas, check } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/workspace';
import { FormScreen } from '../../forms/FormScreen';
import { useRoutes } from '../../navigation/routes';
import { useAsk } from '../../ui/questions';
import { PasswordField } from './fields';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const routes = useRoutes();
  const ask = useAsk();
  async function change(body: object): Promise<void> {
    await api.call({ method: 'POST', path: '/auth/change-password', body });
    routes.goBack();
    ask({ title: t('account.passwordChanged'), message: t('account.othersSignedOut') });
  }
  return (
    <FormScreen
      title={t('account.changePassword')}
      initialValues={{ currentPassword: '', newPassword: '' }}
      validate={(values) => check(accountSchemas.changePassword, values).problems}
      onSubmit={change}
    >
      <PasswordField name="currentPassword" label={t('account.currentPassword')} />
      <PasswordField isNew name="newPassword" label={t('account.newPassword')} />
    </FormScreen>
  );
}
