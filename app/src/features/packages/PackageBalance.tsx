import { isExpiredOn, localDate, type Balance, type CalendarDate } from '@pilates/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, themed } from '../../ui/theme';

export function describeBalance(t: TFunction, balance: Balance, date: CalendarDate): string {
  const counts = t('members.remainingOf', { remaining: balance.remaining, total: balance.allowance });
  if (balance.remaining === 0) return `${counts} · ${t('members.usedUp')}`;
  return isExpiredOn(balance, date) ? `${counts} · ${t('members.expired')}` : counts;
}

export function PackageBalance({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { used, booked, remaining, allowance, validUntil } = balance;
  const label = describeBalance(t, balance, localDate(useNow()));
  return (
    <Column>
      <Row wrap spread>
        <Text variant="strong">{label}</Text>
        {!!validUntil && (
          <Text variant="caption" color="muted">
            {t('members.until', { date: format.date(validUntil) })}
          </Text>
        )}
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={allowance}
        aria-valuenow={allowance - remaining}
        style={styles.track}
      >
        <View style={[styles.used, { flex: used }]} />
        <View style={[styles.used, styles.booked, { flex: Math.min(booked, remaining) }]} />
        <View style={{ flex: Math.max(0, remaining - booked) }} />
      </View>
      <Text variant="caption" color="muted">
        {t('members.usedAndBooked', { used, booked })}
      </Text>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  used: { backgroundColor: colors.accent },
  booked: { opacity: 0.4 },
}));
