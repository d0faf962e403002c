import {DAY, clubMoment} from '@boxing-club/contract/club-time';
import type {Takings, TakingsItem} from '@boxing-club/contract/subjects/orders';
import {isoMoment} from '../database/queries';
import type {Db} from '../database/store';
import {
  CONTACT_COLUMNS,
  NAME_COLUMNS,
  contactView,
  memberNameOf,
} from '../users/users';
import {selectDeskOrders} from './desk';

type Entry = Omit<TakingsItem, 'at' | 'byName'> & {
  at: number;
  byUserId: string | null;
};

/** The orders that were paid that day, or else those whose money was returned. */
async function orderEntries(
  db: Db,
  branchId: string,
  midnight: number,
  event: 'paidAt' | 'refundedAt',
): Promise<Entry[]> {
  const orders = await selectDeskOrders(db)
    .leftJoin('passLines', join =>
      join
        .onRef('passLines.passId', '=', 'orders.passId')
        .on('position', '=', 1),
    )
    .select('passLines.note')
    .where('orders.branchId', '=', branchId)
    .where(event, '>=', midnight)
    .where(event, '<', midnight + DAY)
    .execute();
  return orders.map(order => ({
    ...contactView(order.userId, order),
    id: `${order.id}:${event}`,
    at: order[event] ?? midnight,
    title: order.title,
    amountKzt: order.amountKzt,
    note: order.note,
    ...(event === 'paidAt'
      ? {kind: order.method, byUserId: order.confirmedBy}
      : {kind: 'refund', byUserId: order.refundedBy}),
  }));
}

/** The desk's corrections and cancellations: all of them, and few other lines, have a note. */
async function correctionEntries(
  db: Db,
  branchId: string,
  midnight: number,
): Promise<Entry[]> {
  const lines = await db
    .selectFrom('passLines')
    .innerJoin('passes', 'passes.id', 'passLines.passId')
    .innerJoin('users', 'users.id', 'passes.userId')
    .selectAll('passLines')
    .select(['passes.userId', 'passes.title', ...CONTACT_COLUMNS])
    .where('passLines.branchId', '=', branchId)
    .where('at', '>=', midnight)
    .where('at', '<', midnight + DAY)
    .where('note', 'is not', null)
    .where('passLines.kind', 'in', ['correction', 'cancelled'])
    .$narrowType<{kind: 'correction' | 'cancelled'}>()
    .execute();
  return lines.map(line => ({
    ...line,
    ...contactView(line.userId, line),
    id: `${line.passId}:${line.position}`,
    amountKzt: line.refundKzt ?? 0,
  }));
}

async function staffNames(
  db: Db,
  entries: Entry[],
): Promise<Map<string, string>> {
  const ids = [...new Set(entries.flatMap(({byUserId}) => byUserId ?? []))];
  const staff =
    ids.length === 0
      ? []
      : await db
          .selectFrom('users')
          .select(['id', ...NAME_COLUMNS])
          .where('id', 'in', ids)
          .execute();
  return new Map(staff.map(user => [user.id, memberNameOf(user)]));
}

export async function takingsOn(
  db: Db,
  branchId: string,
  date: string,
): Promise<Takings> {
  const midnight = clubMoment(date);
  const entries = [
    ...(await orderEntries(db, branchId, midnight, 'paidAt')),
    ...(await orderEntries(db, branchId, midnight, 'refundedAt')),
    ...(await correctionEntries(db, branchId, midnight)),
  ].sort((one, other) => other.at - one.at || other.id.localeCompare(one.id));
  const names = await staffNames(db, entries);
  const total = (...kinds: Array<Entry['kind']>): number =>
    entries
      .filter(({kind}) => kinds.includes(kind))
      .reduce((sum, {amountKzt}) => sum + amountKzt, 0);
  return {
    date,
    cashKzt: total('cash'),
    mobileKzt: total('mobile'),
    refundedKzt: total('refund', 'cancelled'),
    items: entries.map(entry => ({
      ...entry,
      at: isoMoment(entry.at),
      byName: names.get(entry.byUserId ?? '') ?? null,
    })),
  };
}
