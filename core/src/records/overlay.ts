import type { KindName } from '../kinds/catalog';
import { targetIdsOf } from './references';
import { isLive, keyOf, type LiveRow, type Row } from './row';
import type { RecordSource } from './source';

/** Unsaved writes laid over a source, so that each change sees those before it and a refusal leaves no trace. */
export class Overlay implements RecordSource {
  private readonly written = new Map<string, Row>();
  private readonly loaded = new Map<string, Promise<Row | undefined>>();

  constructor(private readonly source: RecordSource) {}

  get writes(): Row[] {
    return [...this.written.values()];
  }

  write(rows: readonly Row[]): void {
    for (const row of rows) this.written.set(keyOf(row), row);
  }

  row(kind: KindName, id: string): Promise<Row | undefined> {
    const key = keyOf({ kind, id });
    const written = this.written.get(key);
    if (written) return Promise.resolve(written);
    const loading = this.loaded.get(key) ?? this.source.row(kind, id);
    this.loaded.set(key, loading);
    return loading;
  }

  async referring(kind: KindName, targetIds: readonly string[]): Promise<LiveRow[]> {
    const rows = (await this.source.referring(kind, targetIds)).filter((row) => !this.written.has(keyOf(row)));
    for (const row of this.written.values()) {
      if (row.kind === kind && isLive(row) && targetIdsOf(row).some((id) => targetIds.includes(id))) rows.push(row);
    }
    return rows;
  }
}
