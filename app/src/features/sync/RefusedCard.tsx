import type { KindName, RefusedEdit } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/workspace';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { useAsk } from '../../ui/questions';
import { Text } from '../../ui/Text';
import { useWording } from './useWording';

export function RefusedCard({ edit }: { edit: RefusedEdit }): ReactNode {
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
