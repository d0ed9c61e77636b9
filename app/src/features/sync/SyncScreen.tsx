import {
  canRestore,
  deleteOf,
  restoreOther,
  subjectKindOf,
  type KindName,
  type Notice,
  type RefusedEdit,
} from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/useLocal';
import { useSave } from '../../data/useSave';
import { useWorkspace } from '../../data/workspace';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { useAsk } from '../../ui/questions';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSyncStatus } from './useSyncStatus';
import { useWording } from './useWording';

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const words = useWording();
  const save = useSave();
  const kind = subjectKindOf(notice);
  const record = useRecord(kind, notice.recordId);
  const about = record
    ? Object.entries(record).filter(([field]) => ['name', 'memberId', 'attendees', 'startAt'].includes(field))
    : [];
  return (
    <Card>
      <Text variant="heading">
        {[...about.map(([field, value]) => words.value(field, value)), words.field(notice.field)].join(' · ')}
      </Text>
      <Text variant="caption" color="muted">
        {t('sync.kept')}
      </Text>
      <Text selectable>{words.value(notice.field, notice.kept)}</Text>
      <Text variant="caption" color="muted">
        {t('sync.other')}
      </Text>
      <Text selectable>{words.value(notice.field, notice.other)}</Text>
      <Row wrap>
        {record && canRestore(notice, record) && (
          <Button grow label={t('sync.restore')} onPress={() => save(restoreOther(notice, record))} />
        )}
        <Button grow label={t('sync.dismiss')} onPress={() => save([deleteOf('conflict-notices', notice.id)])} />
      </Row>
    </Card>
  );
}

function RefusedCard({ edit }: { edit: RefusedEdit }): ReactNode {
  const { t } = useTranslation();
  const words = useWording();
  const routes = useRoutes();
  const ask = useAsk();
  const { store } = useWorkspace();
  const { kind, id, fields = {}, memberIds: [memberId = ''] = [] } = edit.changes.at(-1) ?? {};
  const fix = edit.id;
  const editors: Partial<Record<KindName, () => void>> = {
    members: () => routes.navigate('MemberForm', { memberId: id, fix }),
    classes: () => routes.navigate('ClassEditor', { classId: id, fix }),
    packages: () => routes.navigate('PackageForm', { memberId, packageId: id, fix }),
    'private-notes': () =>
      routes.navigate('body' in fields ? 'MemoEditor' : 'PrepEditor', { memberId, noteId: id, fix }),
  };
  const openEditor = kind && editors[kind];
  const discard = t('common.discard');
  return (
    <Card>
      <Banner tone="danger" message={t(`error.${edit.error.code}`)} />
      {Object.entries(fields)
        .filter(([field]) => !['classId', 'kind'].includes(field))
        .map(([field, value]) => (
          <Text selectable key={field}>
            {words.field(field)}: {words.value(field, value)}
          </Text>
        ))}
      <Row wrap>
        {openEditor && <Button grow label={t('sync.fix')} onPress={openEditor} />}
        <Button
          grow
          look="danger"
          label={discard}
          onPress={() =>
            ask({
              title: discard,
              answers: [{ label: discard, danger: true, onPress: () => store.discardRefused(edit.id) }],
            })
          }
        />
      </Row>
    </Card>
  );
}

export function SyncScreen({ navigation }: ScreenOf<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { notices, refused, headline, signInNeeded } = useSyncStatus();
  const action = signInNeeded
    ? { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }
    : { label: t('sync.now'), onPress: sync.request };
  return (
    <Screen title={t('account.sync')} footer={<Button look="primary" {...action} />}>
      <Banner tone={headline ? 'caution' : 'accent'} message={headline ?? t('sync.allSent')} />
      {refused.map((edit) => (
        <RefusedCard key={edit.id} edit={edit} />
      ))}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </Screen>
  );
}
