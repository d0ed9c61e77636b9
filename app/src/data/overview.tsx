import {
  distinctNames,
  keyOf,
  listRecords,
  readSyncState,
  type DeviceReader,
  type Member,
  type Settings,
} from '@pilates/core';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { readRecordOf, useLocal } from './useLocal';
import { useWorkspace } from './workspace';

/** The little that nearly every screen needs. */
export interface Overview {
  settings: Settings;
  /** Archived ones too. */
  members: Member[];
  memberById: Map<string, Member>;
  /** A member's name, told apart from a namesake's. */
  nameOf(memberId: string): string;
  /** The keys of the records with unsent edits. */
  pendingKeys: string[];
  /** Below 1, a new device is still fetching history, and balances must not be shown. */
  firstPull: number;
  /** Added to the device's time, it gives the server's, by which the 24 hours to revert are judged. */
  clockOffset: number;
}

async function readOverview(
  reader: DeviceReader,
  accountId: string,
): Promise<Omit<Overview, 'memberById' | 'nameOf'> | null> {
  const [settings, members, confirmed, { firstPull, clockOffset }] = await Promise.all([
    readRecordOf(reader, 'settings', accountId),
    listRecords(reader, 'members'),
    reader.entries('confirmed'),
    readSyncState(reader),
  ]);
  return settings && { settings, members, pendingKeys: confirmed.map(keyOf), firstPull, clockOffset };
}

const OverviewContext = createContext<Overview | undefined>(undefined);

/** Shows `fallback` when the device has lost its records, until a pull brings them back. */
export function OverviewProvider({ children, fallback }: { children: ReactNode; fallback: ReactNode }): ReactNode {
  const stored = useLocal(readOverview, useWorkspace().account.id);
  const overview = useMemo(() => {
    if (!stored) return undefined;
    const names = distinctNames(stored.members);
    return {
      ...stored,
      memberById: new Map(stored.members.map((member) => [member.id, member])),
      nameOf: (id: string) => names.get(id) ?? '',
    };
  }, [stored]);
  if (stored === null) return fallback;
  return overview && <OverviewContext value={overview}>{children}</OverviewContext>;
}

export function useOverview(): Overview {
  const overview = use(OverviewContext);
  if (!overview) throw new Error('Nobody is signed in');
  return overview;
}
