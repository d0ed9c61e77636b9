import type { ReactNode } from 'react';
import { ScheduleScreen } from '../features/agenda/ScheduleScreen';
import { TodayScreen } from '../features/agenda/TodayScreen';
import { MembersScreen } from '../features/members/MembersScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useReminders } from '../features/reminders/useReminders';
import { useAppliedSettings } from '../features/settings/useAppliedSettings';
import { createTabNavigator } from './TabNavigator';

const Tab = createTabNavigator();

/** Always at the bottom of the stack, so it also hosts the work that runs for as long as she is signed in. */
export function Tabs(): ReactNode {
  useAppliedSettings();
  useReminders();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Members" component={MembersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
