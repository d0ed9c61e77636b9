import { SignedInApi, synchronize, type DeviceStore } from '@pilates/core';
import { createContext, use } from 'react';
import { AppState } from 'react-native';
import { databases } from '../platform/databases';
import { network } from '../platform/network';
import { siblings } from '../platform/siblings';
import { leaveAccount, storeOver, tokensOf, type Account } from './account';
import { SyncRunner } from './syncRunner';
import { transport } from './transport';

/** A signed-in account, open on this device. */
export interface Workspace {
  account: Account;
  store: DeviceStore;
  api: SignedInApi;
  sync: SyncRunner;
  /** Hears of changes made here, by a pull, or in another tab. */
  onChange(listener: () => void): () => void;
  close(): Promise<void>;
}

export async function openWorkspace(account: Account): Promise<Workspace> {
  const database = await databases.open(account.id);
  const store = storeOver(database);
  const api = new SignedInApi(transport, tokensOf(account.id), siblings.exclusive);
  const sync = new SyncRunner(
    () => synchronize(store, api, siblings.exclusive),
    () => void leaveAccount(account),
  );
  store.subscribe((event) => {
    siblings.announce('records');
    if (event === 'saved') sync.request();
  });
  const stopWatchingNetwork = network.onChange(sync.request);
  const foreground = AppState.addEventListener('change', sync.request);
  sync.request();
  return {
    account,
    store,
    api,
    sync,
    onChange(listener) {
      const stops = [store.subscribe(listener), siblings.onAnnounce('records', listener)];
      return () => stops.forEach((stop) => stop());
    },
    close() {
      sync.stop();
      stopWatchingNetwork();
      foreground.remove();
      return database.close();
    },
  };
}

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('Nobody is signed in');
  return workspace;
}
