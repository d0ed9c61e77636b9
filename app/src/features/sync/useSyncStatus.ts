import { inOrder, listRecords, type DeviceReader, type Notice, type RefusedEdit } from '@pilates/core';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useStillPending } from '../../data/PendingBadge';
import { useLocal } from '../../data/useLocal';
import { useWorkspace } from '../../data/workspace';

export interface Attention {
  notices: Notice[];
  refused: RefusedEdit[];
}

async function readAttention(reader: DeviceReader): Promise<Attention> {
  return {
    notices: await listRecords(reader, 'conflict-notices', { descending: true }),
    refused: inOrder(await reader.entries('refused')),
  };
}

/** What sync needs her to know, with the most pressing matter as a line of text. */
export function useSyncStatus(): Attention & { headline: string | undefined; signInNeeded: boolean } {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { pendingKeys, firstPull } = useOverview();
  const signInNeeded = useSyncExternalStore(sync.subscribe, () => sync.health) === 'signInNeeded';
  const { notices = [], refused = [] } = useLocal(readAttention) ?? {};
  const isPending = useStillPending(pendingKeys.length > 0);
  const isFetching = useStillPending(firstPull < 1);
  const headline = [
    signInNeeded && t('error.notSignedIn'),
    refused.length > 0 && t('sync.refused'),
    isPending && t('common.pendingSync'),
    notices.length > 0 && t('sync.conflict'),
    isFetching && t('sync.fetching', { percent: Math.round(firstPull * 100) }),
  ].find((line) => line !== false);
  return { notices, refused, headline, signInNeeded };
}
