import type { ReactNode } from 'react';
import { useRecord } from '../../data/useLocal';
import { MissingScreen } from '../../navigation/MissingScreen';
import type { ScreenOf } from '../../navigation/routes';
import { MemberDetail } from './MemberDetail';

export function MemberDetailScreen({ route }: ScreenOf<'MemberDetail'>): ReactNode {
  const member = useRecord('members', route.params.memberId);
  return member === null ? <MissingScreen /> : member && <MemberDetail member={member} />;
}
