import { accountSchemas, callApi, check, RESET_CODE_MINUTES } from '@pilates/core';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { transport } from '../../data/transport';
import { WorkspaceContext } from '../../data/workspace';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/FormScreen';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/notices';
import { authenticate } from './authenticate';
import { EmailField, PasswordField } from './fields';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const expired = use(WorkspaceContext);
  const [{ email, sent }, setRequest] = useState({ email: expired?.account.email ?? '', sent: false });
  const title = t('account.resetPassword');

  async function requestCode(body: { email: string }): Promise<void> {
    await callApi(transport, { method: 'POST', path: '/auth/request-reset', body });
    setRequest({ ...body, sent: true });
  }

  async function reset(values: object): Promise<void> {
    await authenticate('confirm-reset', values);
    if (!expired) return;
    expired.sync.request();
    routes.popTo('Tabs');
  }

  if (!sent) {
    return (
      <FormScreen
        key="request"
        title={title}
        submitLabel={t('account.sendCode')}
        initialValues={{ email }}
        validate={(values) => check(accountSchemas.requestReset, values).problems}
        onSubmit={requestCode}
      >
        <EmailField readOnly={!!expired} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key="confirm"
      title={title}
      submitLabel={title}
      initialValues={{ email, code: '', password: '' }}
      validate={(values) => check(accountSchemas.confirmReset, values).problems}
      onSubmit={reset}
    >
      <Banner tone="accent" message={t('account.codeSent', { email, n: RESET_CODE_MINUTES })} />
      <TextField name="code" label={t('account.code')} inputMode="numeric" autoComplete="one-time-code" />
      <PasswordField isNew label={t('account.newPassword')} />
      <Button look="plain" label={t('account.newCode')} onPress={() => setRequest({ email, sent: false })} />
    </FormScreen>
  );
}
