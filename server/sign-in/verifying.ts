import type {ParsedOf, ReplyOf} from '@boxing-club/contract/endpoints';
import type {Club} from '../club';
import type {Scope} from '../database/store';
import {Refusal, unlessRefused, waitUntil} from '../errors/refusal';
import {sameSecret} from '../secrets';
import {ensureUser, freshCaller, userView} from '../users/users';
import {
  closeCodes,
  recentCodesUnlessLocked,
  workingAmong,
  type CodeRecord,
} from './codes';
import {countWrongGuess, endRunOfGuesses} from './guesses';
import {reviewCodeOf} from './review';
import {startSignIn} from './tokens';

type Proof = ParsedOf<'POST /auth/verify', 'body'>;
type SignedIn = ReplyOf<'POST /auth/verify'>;

/** What a guess is held against. Throws if it is not to be judged at all. */
async function rightAnswers(
  scope: Scope,
  {keyed, settings}: Club,
  phone: string,
): Promise<{codes: CodeRecord[]; reviewCode: string | undefined}> {
  const phoneKey = keyed('phone', phone);
  const codes = workingAmong(await recentCodesUnlessLocked(scope, phoneKey));
  const reviewCode = await reviewCodeOf(scope.db, settings, phone);
  if (codes.length === 0 && !reviewCode) {
    throw new Refusal('code_expired');
  }
  return {codes, reviewCode};
}

async function refuseGuess(scope: Scope, phoneKey: string): Promise<Refusal> {
  const {triesLeft, lockedUntil} = await countWrongGuess(scope, phoneKey);
  if (triesLeft > 0) {
    return new Refusal('code_wrong', {triesLeft});
  }
  await endRunOfGuesses(scope.db, phoneKey);
  await closeCodes(scope.db, phoneKey);
  return new Refusal('code_wrong', {
    triesLeft,
    ...waitUntil(lockedUntil, scope.now),
  });
}

/** A wrong code's refusal is returned, so that its count is kept. */
async function judgeGuess(
  scope: Scope,
  club: Club,
  {phone, code}: Proof,
): Promise<SignedIn | Refusal> {
  const {db} = scope;
  const phoneKey = club.keyed('phone', phone);
  const codeHash = club.keyed('code', phone, code);
  const {codes, reviewCode} = await rightAnswers(scope, club, phone);
  const texted = codes.find(each => sameSecret(each.codeHash, codeHash));
  if (!texted && !(reviewCode && sameSecret(reviewCode, code))) {
    return refuseGuess(scope, phoneKey);
  }
  await endRunOfGuesses(db, phoneKey);
  await closeCodes(db, phoneKey, texted);
  const user = userView(await freshCaller(db, await ensureUser(scope, phone)));
  const token = await startSignIn(scope, user.id, {byReviewCode: !texted});
  return {token, isNew: user.consentAt === null, roles: user.roles, user};
}

export async function verifyCode(club: Club, proof: Proof): Promise<SignedIn> {
  // Asked first with no lock, so that a flood of refused requests costs the door nothing.
  await rightAnswers(club.store.read(), club, proof.phone);
  return unlessRefused(
    await club.store.write(scope => judgeGuess(scope, club, proof)),
  );
}
