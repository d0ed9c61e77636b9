import { readTypedNumber, sexes, updateOf } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/useLocal';
import { useSave } from '../../data/useSave';
import { ChoiceField, PickerField, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { DeleteMenu } from './DeleteMenu';

export function MemberFormScreen({ route }: ScreenOf<'MemberForm'>): ReactNode {
  const { memberId, fix } = route.params ?? {};
  const { t } = useTranslation();
  const routes = useRoutes();
  const save = useSave();
  const member = useRecord('members', memberId);
  const toList = (): void => routes.popTo('Tabs', { screen: 'Members' });
  const menu = member && (
    <DeleteMenu
      record={{ kind: 'members', id: member.id }}
      warning={t('members.deleteMember', { name: member.name })}
      onDeleted={toList}
      others={[
        {
          label: t(member.archived ? 'members.unarchive' : 'members.archive'),
          onPress: async () => (await save([updateOf('members', member, { archived: !member.archived })])) && toList(),
        },
      ]}
    />
  );
  return (
    <RecordForm
      kind="members"
      id={memberId}
      fix={fix}
      blank={{}}
      title={t(memberId ? 'members.edit' : 'members.add')}
      actions={menu}
      toValues={({
        name = '',
        reading = '',
        phone = '',
        email = '',
        birthDate = '',
        sex,
        heightCm,
        goals = '',
        cautions = '',
      }) => ({
        name,
        reading,
        phone,
        email,
        birthDate,
        sex: sex ?? '',
        heightCm: String(heightCm ?? ''),
        goals,
        cautions,
      })}
      toFields={(values) => ({ ...values, reading: values.reading.trim(), heightCm: readTypedNumber(values.heightCm) })}
    >
      <TextField name="name" label={t('sync.field.name')} autoComplete="off" />
      <TextField name="reading" label={t('sync.field.reading')} autoComplete="off" />
      <TextField name="phone" label={t('sync.field.phone')} inputMode="tel" autoComplete="off" />
      <TextField
        name="email"
        label={t('sync.field.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <PickerField optional mode="date" name="birthDate" label={t('sync.field.birthDate')} />
      <ChoiceField
        optional
        name="sex"
        label={t('sync.field.sex')}
        options={sexes.map((value) => ({ value, label: t(`members.sex.${value}`) }))}
      />
      <TextField name="heightCm" label={t('sync.field.heightCm')} inputMode="decimal" />
      <TextField multiline name="goals" label={t('sync.field.goals')} />
      <TextField multiline name="cautions" label={t('sync.field.cautions')} />
    </RecordForm>
  );
}
