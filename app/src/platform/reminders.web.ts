import type { Reminder, ReminderPermission, Reminders } from './types';

// A longer delay overflows, and the timer fires at once.
const MAX_DELAY_MS = 2 ** 31 - 1;

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

const permissionByState: Record<PermissionState, ReminderPermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
};

let timers: number[] = [];

async function ring({ classId, title, body }: Reminder): Promise<void> {
  if ((await reminders.permission()) !== 'granted') return;
  // Phone browsers show a notification only through a service worker. The tag keeps two tabs from ringing twice.
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: classId, icon: '/icon-192.png' });
}

export const reminders: Reminders = {
  ringOnlyWhileOpen: true,
  async permission() {
    return isSupported
      ? permissionByState[(await navigator.permissions.query({ name: 'notifications' })).state]
      : 'unsupported';
  },
  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
  },
  replaceAll(upcoming) {
    for (const timer of timers) clearTimeout(timer);
    timers = upcoming
      .filter(({ at }) => at - Date.now() < MAX_DELAY_MS)
      .map((reminder) => window.setTimeout(() => void ring(reminder), reminder.at - Date.now()));
    return Promise.resolve();
  },
  onOpen(listener) {
    if (!isSupported) return () => undefined;
    const onMessage = ({ data }: MessageEvent<{ openClass?: string }>): void => {
      if (data.openClass) listener(data.openClass);
    };
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
