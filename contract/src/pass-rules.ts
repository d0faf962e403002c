// Which pass is live, and which is spent first. The server decides by these,
// and the app applies them to a stored reply that may have aged.
import type {Pass} from './subjects/passes';

type Balance = Pick<Pass, 'sessionsLeft' | 'endsAt'>;
type Dated = Pick<Pass, 'id' | 'endsAt'> & {createdAt: string | number};

/** Expiry follows from the dates alone, so a clock that was wrong leaves no mark. */
export function passStatusOn(
  {sessionsLeft, endsAt}: Balance,
  cancelled: boolean,
  date: string,
): Pass['status'] {
  if (cancelled) {
    return 'cancelled';
  }
  if (sessionsLeft === 0) {
    return 'used_up';
  }
  return endsAt < date ? 'expired' : 'active';
}

/** A pass as it stands on another date than it was read on. */
export const passOn = (pass: Pass, date: string): Pass => ({
  ...pass,
  status: passStatusOn(pass, pass.status === 'cancelled', date),
});

/** Whether it has a session for `date`. */
export const isLiveOn = (pass: Pass, date: string): boolean =>
  passOn(pass, date).status === 'active';

const compare = <Key>(one: Key, other: Key): number =>
  Number(one > other) - Number(one < other);

/** The spending order: the first to end, then the oldest. */
export const FIRST_TO_END = <Each extends Dated>(
  one: Each,
  other: Each,
): number =>
  compare(one.endsAt, other.endsAt) ||
  compare(one.createdAt, other.createdAt) ||
  compare(one.id, other.id);

/** Those that have a session for `date`, in spending order. */
export const livePassesOn = (passes: Pass[], date: string): Pass[] =>
  passes.filter(pass => isLiveOn(pass, date)).sort(FIRST_TO_END);

/** The next to be spent at the home branch, else anywhere. */
export function passForHome(
  passes: Pass[],
  homeBranchId: string | null,
  date: string,
): Pass | null {
  const live = livePassesOn(passes, date);
  return live.find(pass => pass.branchId === homeBranchId) ?? live[0] ?? null;
}
