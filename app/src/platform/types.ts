import type { CalendarDate, ClockTime, DeviceDatabase, Exclusive, Locale } from '@pilates/core';
import type { ReactNode } from 'react';

// Each capability is implemented twice against these types: in name.ts for phones, and in name.web.ts.

export type Unsubscribe = () => void;

export interface Databases {
  open(accountId: string): Promise<DeviceDatabase>;
  erase(accountId: string): Promise<void>;
}

export type PreferenceName =
  'account' | 'accountToErase' | 'askedForReminders' | 'locale' | 'serverAddress' | `hasKey/${string}`;

/** Small values that are no secret and are needed before the first frame. */
export interface Preferences {
  read(name: PreferenceName): string | undefined;
  write(name: PreferenceName, value: string | undefined): void;
}

export interface Secrets {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Network {
  /** Where the API is, when she has no say in it. */
  fixedServerAddress: string | undefined;
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

/** Other running copies of the app on this device, which only a browser has. */
export interface Siblings {
  exclusive: Exclusive;
  announce(topic: 'records' | 'account'): void;
  onAnnounce(topic: 'records' | 'account', listener: () => void): Unsubscribe;
}

export interface Language {
  /** The device's language codes, the most preferred first. */
  preferred(): string[];
  /** Tells the platform which language the text is in. */
  declare(locale: Locale): void;
}

export interface Reminder {
  classId: string;
  at: number;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface Reminders {
  ringOnlyWhileOpen: boolean;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?: () => Promise<void>;
  replaceAll(reminders: readonly Reminder[], channelName: string): Promise<void>;
  onOpen(listener: (classId: string) => void): Unsubscribe;
}

export interface PickerProps {
  mode: 'date' | 'time';
  /** Empty when nothing is chosen. */
  value: CalendarDate | ClockTime;
  onChange: (value: string) => void;
  label: string;
  /** What the closed control looks like. */
  children: (state: { active: boolean }) => ReactNode;
}
