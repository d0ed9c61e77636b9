import { canRestore, deleteOf, restoreOther, subjectKindOf, type Notice } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/useLocal';
import { useSave } from '../../data/useSave';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useWording } from './useWording';

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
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
