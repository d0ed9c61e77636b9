import { accountSchemas, check } from '@pilates/core';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkspaceContext } from '../../data/workspace';
import { FormScreen } from '../../forms/FormScreen';
import { languageOptions, speak } from '../../i18n/language';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { authenticate } from './authenticate';
import { EmailField, PasswordField } from './fields';
import { ServerAddressField } from './ServerAddressField';

/** Also renews an expired sign-in, and then only to the same account, whose unsent edits are still here. */
export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const routes = useRoutes();
  const expired = use(WorkspaceContext);
  async function signIn(values: object): Promise<void> {
    await authenticate('sign-in', values);
    if (!expired) return;
    expired.sync.request();
    routes.goBack();
  }
  return (
    <FormScreen
      root={!expired}
      title={t(expired ? 'account.signIn' : 'account.appName')}
      submitLabel={t('account.signIn')}
      initialValues={{ email: expired?.account.email ?? '', password: '' }}
      validate={(values) => check(accountSchemas.signIn, values).problems}
      onSubmit={signIn}
    >
      <Text color="muted">{t(expired ? 'error.notSignedIn' : 'account.tagline')}</Text>
      {!expired && (
        <Choices
          label={t('account.language')}
          options={languageOptions}
          chosen={languageOptions.find(({ value }) => value === i18n.language)?.value}
          onPress={speak}
        />
      )}
      {!expired && <ServerAddressField />}
      <EmailField readOnly={!!expired} />
      <PasswordField label={t('account.password')} />
      <Row wrap spread>
        <Button look="plain" label={t('account.resetPassword')} onPress={() => routes.navigate('ResetPassword')} />
        {!expired && <Button label={t('account.signUp')} onPress={() => routes.navigate('SignUp')} />}
      </Row>
    </FormScreen>
  );
}
