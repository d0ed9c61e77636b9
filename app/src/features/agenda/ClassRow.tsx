import { isFinished } from '@pilates/core';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useOverview } from '../../data/overview';
import { PendingBadge } from '../../data/PendingBadge';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { pressedStyle, space } from '../../ui/theme';
import { attendeeNames, typeAndEquipment } from '../classes/describeClass';
import { feedbackLabel } from '../classes/feedbackLabel';
import { StatusBadge } from '../classes/StatusBadge';
import type { AgendaEntry } from './readAgenda';

export function ClassRow({ lesson, now }: { lesson: AgendaEntry; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const { nameOf } = useOverview();
  const { id: classId, attendees, feedback } = lesson;
  const memberId = attendees[0]?.memberId ?? '';
  const finished = isFinished(lesson, now);
  return (
    <Row wrap spread style={{ paddingVertical: space.md }}>
      <Pressable
        role="button"
        onPress={() => routes.navigate('ClassDetail', { classId })}
        style={({ pressed }) => [{ flexGrow: 1, flexBasis: 180, gap: space.xs }, pressed && pressedStyle]}
      >
        <Row wrap>
          <Text variant="strong">{format.time(lesson.startAt)}</Text>
          <Text variant="strong">{attendeeNames(lesson, nameOf)}</Text>
        </Row>
        <Row wrap>
          <StatusBadge status={lesson.status} />
          <Text variant="caption" color="muted">
            {typeAndEquipment(t, lesson)}
          </Text>
          <PendingBadge kind="classes" id={classId} />
        </Row>
      </Pressable>
      <Row>
        <Button
          look={finished ? 'plain' : 'soft'}
          label={t('classes.prepare')}
          onPress={() => routes.navigate('PrivateSpace', { memberId, classId })}
        />
        {finished && (
          <Button
            look={feedback.done ? 'plain' : 'soft'}
            icon={feedback.done ? CheckIcon : undefined}
            label={feedbackLabel(t, feedback)}
            onPress={() => routes.navigate('FeedbackEditor', { classId })}
          />
        )}
      </Row>
    </Row>
  );
}
