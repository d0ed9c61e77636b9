import { newId } from '../ids';
import { declarationOf, type KindName } from '../kinds/catalog';
import { subjectKindOf, type Notice, type NoticeFields } from '../kinds/conflictNotices';
import { itemsOf } from '../records/references';
import { WHOLE_RECORD, type AnyFields, type RecordKey, type RecordOf, type Row } from '../records/row';
import { withFields } from './cascade';
import { deleteOf, updateOf, type Change, type EditContext } from './change';
import { stampFor, type Conflict } from './merge';

export function noticeOf({ kind, id }: RecordKey, conflict: Conflict, context: EditContext): Row {
  const isAboutMember = declarationOf(kind).lists?.[conflict.field] === 'memberId';
  const fields: NoticeFields = { recordKind: kind, recordId: id, ...conflict };
  if (isAboutMember) fields.memberId = conflict.item;
  const stamps = { [WHOLE_RECORD]: stampFor(undefined, context) };
  return withFields({ kind: 'conflict-notices', id: newId(), version: 0, stamps }, fields, context);
}

export function canRestore(notice: Notice, record: RecordOf<KindName>): boolean {
  const finalValue = declarationOf(subjectKindOf(notice)).final?.[notice.field];
  return finalValue === undefined || finalValue !== (record as AnyFields)[notice.field];
}

/** The edit that puts the losing value back and dismisses its notice. */
export function restoreOther(notice: Notice, record: RecordOf<KindName>): Change[] {
  const kind = subjectKindOf(notice);
  const { field, item, other } = notice;
  const dismiss = deleteOf('conflict-notices', notice.id);
  if (kind === 'classes' && field === 'status') {
    // Completed and no-show are not one move apart: the way leads through scheduled.
    const reverted = { ...record, status: 'scheduled' } as RecordOf<'classes'>;
    const restored = { status: other } as Partial<RecordOf<'classes'>>;
    return [updateOf(kind, record as RecordOf<'classes'>, reverted), updateOf(kind, reverted, restored), dismiss];
  }
  const itemKey = declarationOf(kind).lists?.[field];
  const value = itemKey ? withItem(itemsOf((record as AnyFields)[field]), itemKey, item, other) : other;
  return [updateOf(kind, record, { [field]: value }), dismiss];
}

function withItem(items: AnyFields[], itemKey: string, key: string | undefined, value: unknown): unknown[] {
  const index = items.findIndex((item) => item[itemKey] === key);
  const list: unknown[] = [...items];
  list[index < 0 ? list.length : index] = value;
  return list.filter((item) => item !== undefined);
}
