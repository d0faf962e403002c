import {readDoorCode} from '@boxing-club/contract/door-code';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {User} from '@boxing-club/contract/subjects/users';
import {about, clientOf, type Answer, type Client} from './client';

export interface TestBranch extends Branch {
  secret: string;
  /** The text of its QR code. */
  payload: string;
  /** Its branch admin. */
  admin: TestUser;
}

export interface TestUser extends Client {
  id: string;
  phone: string;
  token: string;
  /** Scans the gym's own code, unless `secret` is another. */
  scan(
    branch: Pick<TestBranch, 'id' | 'secret'>,
    extra?: {secret?: string; attemptId?: string},
  ): Promise<Answer>;
  /** Sessions left on all passes together. */
  balance(): Promise<number>;
  /** The same person, calling another server process. */
  via(url: string): TestUser;
}

export interface TestCoach extends TestUser {
  coachId: string;
  branchId: string;
}

export function testUserOf(
  origin: () => string,
  token: string,
  {id, phone}: Pick<User, 'id' | 'phone'>,
): TestUser {
  const client = clientOf(origin, token);
  return {
    ...client,
    ...{id, phone, token},
    scan: (branch, extra) =>
      client.attempt('POST /checkins', {
        body: {branchId: branch.id, secret: branch.secret, ...extra},
      }),
    async balance() {
      const {passes} = await client.call('GET /me/pass');
      return passes.reduce((sum, pass) => sum + (pass.sessionsLeft ?? 0), 0);
    },
    via: url => testUserOf(() => url, token, {id, phone}),
  };
}

/** `id` is a branch's, or `club`. */
export async function doorCodeOf(
  admin: Client,
  id: string,
): Promise<{payload: string; secret: string}> {
  const {payload} = await admin.call('GET /codes/:id', about({id}));
  return {payload, secret: readDoorCode(payload)!.secret};
}
