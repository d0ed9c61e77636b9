import {
  canMove,
  feedbackProgress,
  localDate,
  reminderTime,
  updateOf,
  type Attendee,
  type ClassStatus,
} from '@pilates/core';
import BellIcon from 'lucide-react-native/icons/bell';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { PendingBadge } from '../../data/PendingBadge';
import { useLocal, useRecord } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { useSave } from '../../data/useSave';
import { useFormat } from '../../i18n/useFormat';
import { MissingScreen } from '../../navigation/MissingScreen';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row, RowCard } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Badge } from '../../ui/notices';
import { useAsk } from '../../ui/questions';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { readFeedbackOf } from '../feedback/readFeedbackOf';
import { Cautions } from '../members/Cautions';
import { DeleteMenu } from '../members/DeleteMenu';
import { describeBalance } from '../packages/PackageBalance';
import { useBalances } from '../packages/useBalances';
import { typeAndEquipment } from './describeClass';
import { feedbackLabel } from './feedbackLabel';
import { StatusBadge } from './StatusBadge';
import { useClassTime } from './useClassTime';

function AttendeeRow({ attendee: { memberId, packageId } }: { attendee: Attendee }): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { nameOf, memberById } = useOverview();
  const balance = useBalances(memberId)?.find((each) => each.id === packageId);
  const subtitle = packageId ? balance && describeBalance(t, balance, localDate(Date.now())) : t('classes.noPackage');
  return (
    <ListRow title={nameOf(memberId)} subtitle={subtitle} onPress={() => routes.navigate('MemberDetail', { memberId })}>
      <Cautions member={memberById.get(memberId)} />
    </ListRow>
  );
}

export function ClassDetailScreen({
  route: {
    params: { classId },
  },
}: ScreenOf<'ClassDetail'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const classTime = useClassTime();
  const routes = useRoutes();
  const save = useSave();
  const ask = useAsk();
  const now = useNow();
  const { settings, clockOffset } = useOverview();
  const lesson = useRecord('classes', classId);
  const feedback = useLocal(readFeedbackOf, classId);
  if (!lesson) return lesson === null && <MissingScreen />;

  const moveTo = (status: ClassStatus) => (): Promise<boolean> => save([updateOf('classes', lesson, { status })]);
  const can = (status: ClassStatus): boolean => canMove(lesson, status, now + clockOffset);
  const progress = feedbackProgress(lesson, feedback ?? []);
  const ringsAt = reminderTime(lesson, settings.reminderMinutes, now);
  const isCancelled = lesson.status === 'cancelled';
  const cancel = t('classes.cancel');
  const footer = isCancelled ? (
    <Button
      look="primary"
      label={t('classes.rebook')}
      onPress={() => routes.navigate('ClassEditor', { rebook: classId })}
    />
  ) : (
    <Row wrap>
      <Button
        grow
        look={can('completed') ? 'soft' : 'primary'}
        label={t('classes.writeFeedback')}
        onPress={() => routes.navigate('FeedbackEditor', { classId })}
      />
      {can('completed') && <Button grow look="primary" label={t('classes.complete')} onPress={moveTo('completed')} />}
    </Row>
  );
  const actions = (
    <>
      {!isCancelled && (
        <Button
          look="bare"
          iconOnly
          icon={PencilIcon}
          label={t('common.edit')}
          onPress={() => routes.navigate('ClassEditor', { classId })}
        />
      )}
      <DeleteMenu record={{ kind: 'classes', id: classId }} warning={t('classes.deleteWarning')} />
    </>
  );
  return (
    <Screen title={t('classes.class')} actions={actions} footer={footer}>
      <Column>
        <Text variant="title">{classTime(lesson)}</Text>
        <Text color="muted">
          {typeAndEquipment(t, lesson)} · {t('classes.minutes', { n: lesson.durationMin })}
        </Text>
        <Row wrap>
          <StatusBadge status={lesson.status} />
          {progress.written > 0 && <Badge tone="accent" label={feedbackLabel(t, progress)} />}
          <PendingBadge kind="classes" id={classId} />
        </Row>
        {ringsAt !== undefined && (
          <Row>
            <Icon glyph={BellIcon} color="muted" size={16} />
            <Text color="muted">{t('classes.reminderAt', { time: format.time(ringsAt) })}</Text>
          </Row>
        )}
      </Column>
      <RowCard>
        {lesson.attendees.map((attendee) => (
          <AttendeeRow key={attendee.memberId} attendee={attendee} />
        ))}
      </RowCard>
      <Column>
        <Button
          label={t('classes.prepare')}
          onPress={() => routes.navigate('PrivateSpace', { memberId: lesson.attendees[0]?.memberId ?? '', classId })}
        />
        {can('noShow') && <Button label={t('classes.noShow')} onPress={moveTo('noShow')} />}
        {can('scheduled') && <Button label={t('classes.revert')} onPress={moveTo('scheduled')} />}
        {can('cancelled') && (
          <Button
            look="danger"
            label={cancel}
            onPress={() =>
              ask({
                title: cancel,
                message: t('classes.cancelWarning'),
                answers: [{ label: cancel, danger: true, onPress: moveTo('cancelled') }],
              })
            }
          />
        )}
      </Column>
    </Screen>
  );
}
