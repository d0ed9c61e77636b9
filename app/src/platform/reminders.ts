import { Linking } from 'react-native';
import notifications, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { preferences } from './preferences';
import type { Reminders } from './types';

const CHANNEL = 'class-reminders';

const openListeners = new Set<(classId: string) => void>();

function reportOpened(classId: string | undefined): void {
  if (classId) for (const listener of openListeners) listener(classId);
}

notifications.onForegroundEvent(({ type, detail }) => {
  if (type === EventType.PRESS) reportOpened(detail.notification?.id);
});
notifications.onBackgroundEvent(({ type, detail }) =>
  Promise.resolve(type === EventType.PRESS ? reportOpened(detail.notification?.id) : undefined),
);

export const reminders: Reminders = {
  ringOnlyWhileOpen: false,
  async permission() {
    const { authorizationStatus } = await notifications.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android reports a permission that was never asked for as denied.
    return preferences.read('askedForReminders') ? 'denied' : 'unasked';
  },
  async requestPermission() {
    await notifications.requestPermission();
    preferences.write('askedForReminders', 'yes');
  },
  openSettings: () => Linking.openSettings(),
  async replaceAll(upcoming, channelName) {
    await notifications.cancelTriggerNotifications();
    if (upcoming.length === 0) return;
    await notifications.createChannel({
      id: CHANNEL,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const android = { channelId: CHANNEL, visibility: AndroidVisibility.PRIVATE, pressAction: { id: 'default' } };
    for (const { classId, at, title, body } of upcoming) {
      // The library throws on a time that has just passed.
      if (at <= Date.now()) continue;
      await notifications.createTriggerNotification(
        { id: classId, title, body, android, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: at },
      );
    }
  },
  onOpen(listener) {
    openListeners.add(listener);
    void notifications.getInitialNotification().then((launch) => reportOpened(launch?.notification.id));
    return () => openListeners.delete(listener);
  },
};
