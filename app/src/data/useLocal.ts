import { findRecord, sourceOf, type DeviceReader, type KindName, type RecordOf } from '@pilates/core';
import { useEffect, useId } from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { useWorkspace } from './workspace';

const options = { keepPreviousData: true, dedupingInterval: 0, revalidateOnFocus: false, revalidateOnReconnect: false };

/**
 * Runs a query in one read of the device's store, and again after every change. It is undefined until the first
 * answer, and keeps the last one while the arguments change. The query may await nothing but the reader.
 */
export function useLocal<Args extends (string | number | undefined)[], T>(
  query: (reader: DeviceReader, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const workspace = useWorkspace();
  const { cache } = useSWRConfig();
  // Each use has its own entry, so that a screen never opens on another's stale answer.
  const key = JSON.stringify([useId(), ...args]);
  const { data, mutate } = useSWR(
    key,
    async () => ({ answer: await workspace.store.read((reader) => query(reader, ...args)) }),
    options,
  );
  useEffect(() => workspace.onChange(() => void mutate()), [workspace, mutate]);
  useEffect(() => () => cache.delete(key), [cache, key]);
  return data?.answer;
}

/** Null when there is no such record. */
export const readRecordOf = async <K extends KindName>(
  reader: DeviceReader,
  kind: K,
  id: string | undefined,
): Promise<RecordOf<K> | null> => (await findRecord(sourceOf(reader), kind, id)) ?? null;

export const useRecord = <K extends KindName>(kind: K, id: string | undefined): RecordOf<K> | null | undefined =>
  useLocal(readRecordOf<K>, kind, id);
