import { Refusal } from '@pilates/core';
import { AppState } from 'react-native';
import { network } from '../platform/network';

const POLL_MS = 15_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export type SyncHealth = 'fine' | 'failing' | 'signInNeeded';

/** Decides when to sync: on request, on the network's return, now and then in the foreground, and after failures. */
export class SyncRunner {
  health: SyncHealth = 'fine';
  private failures = 0;
  private running = false;
  private wanted = false;
  private stopped = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly syncOnce: () => Promise<void>,
    private readonly onAccountDeleted: () => void,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly request = (): void => {
    this.wanted = true;
    if (!this.running && !this.stopped && network.isOnline()) void this.run();
  };

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.running = true;
    this.wanted = false;
    try {
      await this.syncOnce();
      this.failures = 0;
      this.health = 'fine';
    } catch (error) {
      const code = error instanceof Refusal ? error.code : undefined;
      if (code === 'accountDeleted' && !this.stopped) this.onAccountDeleted();
      this.failures += 1;
      this.health = code === 'notSignedIn' ? 'signInNeeded' : 'failing';
    }
    this.running = false;
    for (const listener of this.listeners) listener();
    if (this.stopped) return;
    const retry = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    if (this.failures > 0) this.timer = setTimeout(this.request, retry);
    else if (this.wanted) this.request();
    else if (AppState.currentState !== 'background') this.timer = setTimeout(this.request, POLL_MS);
  }
}
