import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/workspace';
import { TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  return (
    <RecordForm
      kind="settings"
      id={account.id}
      blank={{}}
      title={t('account.displayName')}
      toValues={({ displayName = '' }) => ({ displayName })}
      toFields={(values) => values}
    >
      <TextField submits name="displayName" label={t('account.displayName')} autoComplete="name" />
    </RecordForm>
  );
}
