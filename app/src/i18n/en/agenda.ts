export const agenda = {
  noneToday: 'No classes today',
  noneThatDay: 'No classes on this day',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
};
