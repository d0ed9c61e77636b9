import { localDate, overlaps, type CalendarDate, type Class } from '@pilates/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useOverview } from '../../data/overview';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed } from '../../ui/theme';
import { attendeeNames } from '../classes/describeClass';

const HOUR_HEIGHT = 32;

interface WeekGridProps {
  days: CalendarDate[];
  selected: CalendarDate;
  lessons: Class[];
  onSelect: (day: CalendarDate) => void;
}

function hourOf({ startAt }: Class): number {
  const start = new Date(startAt);
  return start.getHours() + start.getMinutes() / 60;
}

export function WeekGrid({ days, selected, lessons, onSelect }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const routes = useRoutes();
  const { nameOf } = useOverview();
  const shown = lessons.filter(({ status }) => status !== 'cancelled');
  const first = Math.floor(Math.min(9, ...shown.map(hourOf)));
  const last = Math.ceil(Math.max(19, ...shown.map((lesson) => hourOf(lesson) + lesson.durationMin / 60)));
  const hours = Array.from({ length: last - first }, (_, index) => first + index);

  function block(lesson: Class): ReactNode {
    const beside = shown.filter((other) => overlaps(lesson, other));
    const names = attendeeNames(lesson, nameOf);
    const place = {
      top: (hourOf(lesson) - first) * HOUR_HEIGHT,
      height: (lesson.durationMin / 60) * HOUR_HEIGHT,
      left: `${(100 * beside.indexOf(lesson)) / beside.length}%`,
      width: `${96 / beside.length}%`,
    } as const;
    const [ground, color] =
      lesson.status === 'scheduled'
        ? [styles.scheduled, 'onAccent' as const]
        : lesson.status === 'noShow'
          ? [styles.missed, 'danger' as const]
          : [styles.taught, 'accent' as const];
    return (
      <Pressable
        key={lesson.id}
        role="button"
        aria-label={`${format.time(lesson.startAt)} ${names}`}
        onPress={() => routes.navigate('ClassDetail', { classId: lesson.id })}
        style={[styles.block, ground, place]}
      >
        <Text variant="caption" color={color} numberOfLines={1}>
          {names.split(/[\s,]/)[0]}
        </Text>
      </Pressable>
    );
  }

  return (
    <Card style={styles.grid}>
      <View style={styles.hours}>
        {hours.map((hour) => (
          <Text key={hour} variant="caption" color="muted" style={styles.hour}>
            {hour % 24}
          </Text>
        ))}
      </View>
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <Pressable
            role="button"
            aria-label={format.date(day, 'withWeekday')}
            onPress={() => onSelect(day)}
            style={[styles.heading, day === selected && styles.scheduled]}
          >
            <Text variant="caption" color={day === selected ? 'onAccent' : 'muted'}>
              {format.date(day, 'weekday')}
            </Text>
            <Text variant="strong" color={day === selected ? 'onAccent' : 'text'}>
              {Number(day.slice(8))}
            </Text>
          </Pressable>
          <View>
            {hours.map((hour) => (
              <View key={hour} style={styles.cell} />
            ))}
            {shown.filter(({ startAt }) => localDate(startAt) === day).map(block)}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: 'row', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
  hours: { justifyContent: 'flex-end', width: 22 },
  hour: { height: HOUR_HEIGHT },
  day: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  heading: { alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.control },
  cell: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.line },
  block: {
    position: 'absolute',
    minHeight: 18,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  scheduled: { backgroundColor: colors.accent },
  taught: { backgroundColor: colors.accentSoft },
  missed: { backgroundColor: colors.dangerSoft },
}));
