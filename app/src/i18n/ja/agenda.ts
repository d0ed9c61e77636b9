import type { agenda as english } from '../en/agenda';

export const agenda: typeof english = {
  noneToday: '今日のレッスンはありません',
  noneThatDay: 'この日のレッスンはありません',
  previousWeek: '前の週',
  nextWeek: '次の週',
};
