import type { agenda as english } from '../en/agenda';

export const agenda: typeof english = {
  noneToday: '오늘은 수업이 없습니다',
  noneThatDay: '이날은 수업이 없습니다',
  previousWeek: '이전 주',
  nextWeek: '다음 주',
};
