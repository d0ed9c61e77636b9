import { keyOf, type RecordKey } from '@pilates/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { network } from '../platform/network';
import { Badge } from '../ui/notices';
import { useOverview } from './overview';

const PATIENCE_MS = 1500;

/** Online, an edit is usually sent at once, and a badge would only flicker. */
export function useStillPending(isPending: boolean): boolean {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setWaited(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [isPending]);
  return isPending && (waited || !network.isOnline());
}

export function PendingBadge(record: RecordKey): ReactNode {
  const { t } = useTranslation();
  const isPending = useStillPending(useOverview().pendingKeys.includes(keyOf(record)));
  return isPending ? <Badge tone="caution" label={t('common.pendingSync')} /> : null;
}
