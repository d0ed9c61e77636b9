import {
  checkRecord,
  createOf,
  declarationOf,
  newId,
  Refusal,
  targetsOf,
  updateOf,
  type AnyFields,
  type DeviceReader,
  type FieldsOf,
  type KindName,
  type RecordOf,
} from '@pilates/core';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext, type FormikValues } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readRecordOf } from '../data/useLocal';
import { useWorkspace } from '../data/workspace';
import { MissingScreen } from '../navigation/MissingScreen';
import { Button } from '../ui/Button';
import { Banner } from '../ui/notices';
import { FormScreen, type FormScreenProps } from './FormScreen';

interface RecordFormProps<K extends KindName, Values> extends Omit<
  FormScreenProps<Values>,
  'initialValues' | 'validate' | 'onSubmit'
> {
  kind: K;
  /** The record to edit. Without it, a new one is made. */
  id?: string;
  /** What a new record starts from. */
  blank: Partial<FieldsOf<K>>;
  /** Tells this form's draft from those of other new records of the kind. */
  draftName?: string;
  /** A refused edit, whose values the form opens with and which saving replaces. */
  fix?: string;
  toValues: (fields: Partial<FieldsOf<K>>) => Values;
  /** The fields that the form edits, unchecked. Empty text clears one. */
  toFields: (values: Values) => AnyFields;
  /** Goes back by default. */
  onSaved?: () => void;
}

/** The values, with the record as it was when she began, so that only what she changed is sent. */
interface Opening<K extends KindName, Values> {
  record: RecordOf<K> | null;
  values: Values;
  restored?: boolean;
}

async function readOpening<K extends KindName, Values>(
  reader: DeviceReader,
  { kind, id, blank, fix, toValues }: RecordFormProps<K, Values>,
  draftKey: string,
): Promise<Opening<K, Values>> {
  const record = await readRecordOf(reader, kind, id);
  const draft = await reader.entry('drafts', draftKey);
  if (draft && !fix) return { ...(draft.content as Opening<K, Values>), restored: true };
  const refused = fix
    ? (await reader.entry('refused', fix))?.changes.find((change) => change.kind === kind)?.fields
    : undefined;
  const corrections = Object.fromEntries(
    Object.entries(refused ?? {}).map(([field, value]) => [field, value ?? undefined]),
  );
  return { record, values: toValues({ ...(record ?? blank), ...corrections }) };
}

/** Creates or edits one record: checks it by its kind's schema, keeps a draft, and saves to the device. */
export function RecordForm<K extends KindName, Values extends FormikValues>(
  props: RecordFormProps<K, Values>,
): ReactNode {
  const { kind, id, blank, draftName, fix, toValues, toFields, onSaved, children, ...screen } = props;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useNavigation();
  const [freshId] = useState(newId);
  const [opening, setOpening] = useState<Opening<K, Values>>();
  const saved = useRef(false);
  const [firstProps] = useState(props);
  const draftKey = `${kind}/${id ?? `new/${draftName ?? ''}`}`;

  useEffect(() => {
    if (!opening) void store.read((reader) => readOpening(reader, firstProps, draftKey)).then(setOpening);
  }, [opening, store, firstProps, draftKey]);

  if (!opening) return null;
  const { record } = opening;
  if (id && !record && !fix && !declarationOf(kind).naturalId) return <MissingScreen />;
  const whole = (values: Values): AnyFields => ({ ...(record ?? blank), ...toFields(values) });

  async function save(values: Values): Promise<void> {
    if (saved.current) return;
    const checked = checkRecord(kind, whole(values));
    if (checked.problems) throw new Refusal('invalid', checked.problems);
    const edited = Object.fromEntries(
      Object.keys(toFields(values)).map((field) => [field, (checked.value as AnyFields)[field]]),
    );
    const newRecordId = declarationOf(kind).naturalId?.(checked.value) ?? freshId;
    const change = record
      ? updateOf(kind, record, edited as Partial<FieldsOf<K>>)
      : createOf(kind, newRecordId, checked.value, blank);
    await store.save([change], { draft: draftKey, refusedEdit: fix });
    saved.current = true;
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  function keepDraft(values: Values): void {
    const targets = [
      ...targetsOf(kind, whole(values)),
      ...targetsOf(kind, record ?? {}),
      ...(record ? [{ kind, id: record.id }] : []),
    ];
    const memberIds = targets.filter((target) => target.kind === 'members').map((target) => target.id);
    if (!saved.current) void store.keepDraft({ key: draftKey, memberIds, content: { record, values } });
  }

  const discardDraft = (): Promise<void> => store.discardDraft(draftKey).then(() => setOpening(undefined));

  return (
    <FormScreen
      {...screen}
      initialValues={opening.values}
      validate={(values) => checkRecord(kind, whole(values)).problems}
      onSubmit={save}
    >
      <OnEdit listener={keepDraft} />
      {opening.restored && (
        <Banner
          tone="accent"
          message={t('common.draftRestored')}
          action={<Button look="plain" label={t('common.discard')} onPress={discardDraft} />}
        />
      )}
      {children}
    </FormScreen>
  );
}

function OnEdit<Values>({ listener }: { listener: (values: Values) => void }): null {
  const { values } = useFormikContext<Values>();
  const reported = useRef(values);
  useEffect(() => {
    if (reported.current !== values) listener(values);
    reported.current = values;
  }, [values, listener]);
  return null;
}
