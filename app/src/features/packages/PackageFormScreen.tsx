import { localDate, readTypedNumber } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { PickerField, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import type { ScreenOf } from '../../navigation/routes';
import { DeleteMenu } from '../members/DeleteMenu';

export function PackageFormScreen({
  route: {
    params: { memberId, packageId, fix },
  },
}: ScreenOf<'PackageForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordForm
      kind="packages"
      id={packageId}
      fix={fix}
      draftName={memberId}
      blank={{ memberId, total: 10, startDate: localDate(Date.now()) }}
      title={t(packageId ? 'members.editPackage' : 'members.addPackage')}
      subtitle={useOverview().nameOf(memberId)}
      actions={
        !!packageId && <DeleteMenu record={{ kind: 'packages', id: packageId }} warning={t('members.deletePackage')} />
      }
      toValues={({ total, startDate = '', expiresOn = '' }) => ({ total: String(total), startDate, expiresOn })}
      toFields={(values) => ({ ...values, total: readTypedNumber(values.total) })}
    >
      <TextField name="total" label={t('sync.field.total')} inputMode="numeric" />
      <PickerField mode="date" name="startDate" label={t('sync.field.startDate')} />
      <PickerField optional mode="date" name="expiresOn" label={t('sync.field.expiresOn')} />
    </RecordForm>
  );
}
