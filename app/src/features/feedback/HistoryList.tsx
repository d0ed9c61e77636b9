import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useOverview } from '../../data/overview';
import { useLocal } from '../../data/useLocal';
import { useRoutes } from '../../navigation/routes';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { typeAndEquipment } from '../classes/describeClass';
import { StatusBadge } from '../classes/StatusBadge';
import { useClassTime } from '../classes/useClassTime';
import { FeedbackSummary } from './FeedbackSummary';
import { readHistory } from './readHistory';

export function HistoryList({ memberId, feedbackOnly }: { memberId: string; feedbackOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const classTime = useClassTime('fullWithWeekday');
  const entries = useLocal(readHistory, memberId)?.filter(({ feedback }) => feedback ?? !feedbackOnly);
  const open = (classId: string): void =>
    feedbackOnly
      ? routes.navigate('FeedbackEditor', { classId, memberId })
      : routes.navigate('ClassDetail', { classId });
  return (
    <Screen
      scroll={false}
      title={t(feedbackOnly ? 'notes.feedback' : 'notes.history')}
      subtitle={useOverview().nameOf(memberId)}
    >
      {entries?.length === 0 && (
        <EmptyState icon={CalendarCheckIcon} title={t('notes.nothingYet')} message={t('notes.nothingYetHint')} />
      )}
      <FlatList
        data={entries}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow title={classTime(item)} subtitle={typeAndEquipment(t, item)} onPress={() => open(item.id)}>
            {!feedbackOnly && <StatusBadge status={item.status} />}
            {item.feedback && <FeedbackSummary feedback={item.feedback} />}
          </ListRow>
        )}
      />
    </Screen>
  );
}
