import {
  listRecords,
  MAX_REMINDERS,
  MINUTE_MS,
  nextReminders,
  toInstant,
  type Class,
  type DeviceReader,
} from '@pilates/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useOverview } from '../../data/overview';
import { useWorkspace } from '../../data/workspace';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { reminders } from '../../platform/reminders';
import { siblings } from '../../platform/siblings';
import { typeAndEquipment } from '../classes/describeClass';

/** Reads further ahead only when cancelled classes leave too few to remind of. */
async function readDue(reader: DeviceReader, leadMinutes: number): Promise<{ lesson: Class; at: number }[]> {
  const now = Date.now();
  for (let limit = 2 * MAX_REMINDERS; ; limit *= 2) {
    const classes = await listRecords(reader, 'classes', { from: toInstant(now + leadMinutes * MINUTE_MS), limit });
    const due = nextReminders(classes, leadMinutes, now);
    if (due.length === MAX_REMINDERS || classes.length < limit) return due;
  }
}

/** Derives the device's reminders from its classes after every change and each return to the foreground. */
export function useReminders(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const workspace = useWorkspace();
  const leadMinutes = useOverview().settings.reminderMinutes;

  useEffect(() => {
    let isCurrent = true;
    // Under the lock that signing out takes, so that none is set after the wipe.
    const schedule = (): void =>
      void siblings.exclusive('erase', async () => {
        if (!isCurrent) return;
        const due = await workspace.store.read((reader) => readDue(reader, leadMinutes));
        // A lock screen is public, so it shows nothing about the member.
        const upcoming = due.map(({ lesson, at }) => ({
          classId: lesson.id,
          at,
          title: t('account.reminderTitle', { time: format.time(lesson.startAt) }),
          body: typeAndEquipment(t, lesson),
        }));
        await reminders.replaceAll(upcoming, t('account.reminder'));
      });
    schedule();
    const stopListening = workspace.onChange(schedule);
    const foreground = AppState.addEventListener('change', schedule);
    return () => {
      isCurrent = false;
      stopListening();
      foreground.remove();
    };
  }, [workspace, leadMinutes, t, format]);

  useEffect(() => reminders.onOpen((classId) => routes.navigate('ClassDetail', { classId })), [routes]);
}
