import type { ReactNode } from 'react';
import type { ScreenOf } from '../../navigation/routes';
import { HistoryList } from './HistoryList';

export function HistoryScreen({ route }: ScreenOf<'History'>): ReactNode {
  return <HistoryList memberId={route.params.memberId} />;
}
