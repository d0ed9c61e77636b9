import type { ReactNode } from 'react';
import type { ScreenOf } from '../../navigation/routes';
import { HistoryList } from './HistoryList';

export function FeedbackListScreen({ route }: ScreenOf<'FeedbackList'>): ReactNode {
  return <HistoryList feedbackOnly memberId={route.params.memberId} />;
}
