import { setImmediate, setTimeout } from 'node:timers/promises';
import { Refusal } from '@pilates/core';
import SQLite from 'better-sqlite3';

const LOCK_PATIENCE_MS = 10_000;
const LOCK_RETRY_MS = 50;

interface Job {
  /** Does the work, and returns the step that tells its caller how it went. */
  run(): Promise<() => void>;
  fail(error: unknown): void;
  deadline: number;
}

/**
 * SQLite has one writer, and the flush to disk is most of a write's cost. So waiting jobs share a transaction,
 * each under its own savepoint, and hear back after the commit.
 */
export class WriteQueue {
  private waiting: Job[] = [];
  private draining: Promise<void> | undefined;

  constructor(private readonly connection: SQLite.Database) {}

  run<T>(work: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const run = async (): Promise<() => void> => {
        const result = await work();
        return () => resolve(result);
      };
      this.waiting.push({ run, fail: reject, deadline: performance.now() + LOCK_PATIENCE_MS });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    do {
      // Lets the requests that have already arrived join in.
      await setImmediate();
      const jobs = this.waiting.splice(0);
      try {
        for (const report of await this.commitTogether(jobs)) report();
      } catch (error) {
        await this.recover(jobs, error);
      }
    } while (this.waiting.length > 0);
    this.draining = undefined;
  }

  private async commitTogether(jobs: Job[]): Promise<(() => void)[]> {
    const reports: (() => void)[] = [];
    this.execute('begin immediate');
    for (const job of jobs) {
      this.execute('savepoint job');
      try {
        reports.push(await job.run());
      } catch (error) {
        // A full disk can end the whole transaction.
        if (!this.connection.inTransaction) throw error;
        this.execute('rollback to job');
        reports.push(() => job.fail(error));
      }
      this.execute('release job');
    }
    this.execute('commit');
    return reports;
  }

  /** SQLite's own busy timeout would block the whole process, so a locked database is waited for here. */
  private async recover(jobs: Job[], error: unknown): Promise<void> {
    if (this.connection.inTransaction) this.execute('rollback');
    if (!(error instanceof SQLite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) {
      for (const job of jobs) job.fail(error);
      return;
    }
    const now = performance.now();
    for (const job of jobs) if (job.deadline <= now) job.fail(new Refusal('storageUnavailable'));
    this.waiting.unshift(...jobs.filter(({ deadline }) => deadline > now));
    await setTimeout(LOCK_RETRY_MS);
  }

  private execute(statement: string): void {
    this.connection.exec(statement);
  }
}
