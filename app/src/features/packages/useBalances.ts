import { balancesOf, localDate, type DeviceReader, type MemberSummary, type PackageWithBalance } from '@pilates/core';
import { useOverview } from '../../data/overview';
import { useLocal } from '../../data/useLocal';
import { useNow } from '../../data/useNow';

const readSummary = (reader: DeviceReader, memberId: string): Promise<MemberSummary | undefined> =>
  reader.entry('summaries', memberId);

export const useSummary = (memberId: string): MemberSummary | undefined => useLocal(readSummary, memberId);

/** Undefined until they can be trusted, which on a new device is after the first full pull. */
export function useBalances(memberId: string): PackageWithBalance[] | undefined {
  const summary = useSummary(memberId);
  const today = localDate(useNow());
  return useOverview().firstPull === 1 && summary ? balancesOf(summary, today) : undefined;
}
