import {readdirSync} from 'node:fs';
import {describe, expect, onTestFinished, test} from 'vitest';
import {digest} from '../secrets';
import {FIRST_MOMENT, OWNER_PHONE} from '../testing/arrange';
import {
  FIXTURE_MEMBER,
  fixtureFile,
  readFixture,
  restoreFixture,
  rowsByTable,
} from '../testing/fixture';
import {about, expectOutcome, clubForThisTest} from '../testing/test-club';
import {testUserOf} from '../testing/users';
import {MIGRATIONS} from './migrate';

/** What a later format keeps in another shape. The tests below read it through the API. */
const RESHAPED_COLUMNS = {passes: 'status'};
/** Its own version, sign-in codes that live for five minutes, and an index that is made anew. */
const NOT_COMPARED = ['clubValues', 'signIns', 'phoneSuffixes'];

async function open(fixture) {
  // A device that signed in under the old release; the fixture holds only hashes.
  fixture.function('digest', digest);
  fixture.exec(`insert into sessions ("tokenHash", "userId", "lastUsedAt")
    select digest(id), id, ${FIRST_MOMENT} from users where "deletedAt" is null`);
  const before = rowsByTable(fixture);
  const storage = await restoreFixture(fixture);
  onTestFinished(storage.remove);
  const club = await clubForThisTest({settings: storage.settings});
  const signedIn = matches => {
    const user = before.users!.find(each => !each.deletedAt && matches(each));
    return testUserOf(() => club.url, user.id, user);
  };
  return {club, before, signedIn};
}

test('each format has its fixture', () => {
  expect(readdirSync(fixtureFile())).toEqual(
    MIGRATIONS.map((_, index) => `format-${index + 1}.sqlite`),
  );
});

describe.each(readdirSync(fixtureFile()))('%s', name => {
  test('opens whole', async () => {
    const {club, before} = await open(readFixture(name));
    for (const [table, rows] of Object.entries(before)) {
      expect([table, rows.length > 0]).toEqual([table, true]);
      if (!NOT_COMPARED.includes(table)) {
        const columns = Object.keys(rows[0]).filter(
          column => column !== RESHAPED_COLUMNS[table],
        );
        const inOrder = list =>
          list
            .map(row => JSON.stringify(columns.map(column => row[column])))
            .sort();
        const after = await club.inside.store
          .read()
          .db.selectFrom(table as any)
          .selectAll()
          .execute();
        expect({[table]: inOrder(after)}).toEqual({[table]: inOrder(rows)});
      }
    }
  });

  test('gives each pass a statement that adds up', async () => {
    const {before, signedIn} = await open(readFixture(name));
    const owner = signedIn(({phone}) => phone === OWNER_PHONE);
    for (const old of before.passes!) {
      const {pass, lines} = await owner.call(
        'GET /passes/:id/statement',
        about(old),
      );
      expect(lines[0]).toMatchObject({
        kind: 'issued',
        at: new Date(old.createdAt).toISOString(),
      });
      expect(lines.reduce((sum, {change}) => sum + change, 0)).toBe(
        old.sessionsLeft,
      );
      expect(pass.status).toBe(old.status ?? pass.status);
    }
  });

  test('keeps its sign-ins, posters, trials and open orders working', async () => {
    const {club, before, signedIn} = await open(readFixture(name));
    club.travel(2, '17:00');
    const member = signedIn(({phone}) => phone === FIXTURE_MEMBER);
    const id = (await member.call('GET /me')).homeBranchId!;
    const products = await member.call(
      'GET /branches/:id/products',
      about({id}),
    );
    expect(new Set(products.map(({kind}) => kind))).toEqual(
      new Set(['membership']),
    );
    expect((await member.call('GET /me/checkins')).items).toHaveLength(1);
    expect((await member.call('GET /me/notifications')).items).toHaveLength(2);
    const secret = before.branches!.find(branch => branch.id === id).qrSecret;
    expect(await expectOutcome(member.scan({id, secret}), 'ok')).toMatchObject({
      pass: {sessionsLeft: 7},
      training: {kind: 'group'},
    });

    const desk = before.staff!.find(({branchIds}) => branchIds.includes(id));
    const order = before.orders!.find(({status}) => status === 'awaiting_cash');
    const admin = signedIn(user => user.id === desk.userId);
    expect(
      (await admin.call('POST /orders/:id/confirm', about(order))).passId,
    ).not.toBeNull();
  });
});

describe('a pass of format 1', () => {
  async function withHistory(sql = '') {
    const fixture = readFixture('format-1.sqlite');
    const booking: any = fixture
      .prepare("select * from bookings where status = 'confirmed'")
      .get();
    const visit = (id, at, more) => `insert into "checkIns"
      (id, "userId", "branchId", "passId", source, at, "bookingId", "bookingStatusBefore", "undoneAt") values
      ('${id}', '${booking.userId}', '${booking.branchId}', '${booking.passId}', 'gym_qr', ${at}, ${more});`;
    fixture.exec(`
      ${visit('undone', FIRST_MOMENT + 60_000, `null, null, ${FIRST_MOMENT + 120_000}`)}
      ${visit('paid', FIRST_MOMENT + 180_000, 'null, null, null')}
      ${visit('covered', FIRST_MOMENT + 240_000, `'${booking.id}', 'confirmed', null`)}
      update bookings set status = 'done', "startsAt" = ${FIRST_MOMENT + 7_200_000} where id = '${booking.id}';
      update passes set "sessionsLeft" = 6 where id = '${booking.passId}';
      ${sql}`);
    const {club, signedIn} = await open(fixture);
    const member = signedIn(({id}) => id === booking.userId);
    return {
      club,
      member,
      booking,
      owner: signedIn(({phone}) => phone === OWNER_PHONE),
      statement: () =>
        member.call('GET /passes/:id/statement', about({id: booking.passId})),
    };
  }

  test('has a line for all that was dated, and one for the rest', async () => {
    const {lines} = await (await withHistory()).statement();
    expect(
      lines
        .slice(1)
        .map(({kind, change, at}) => [
          kind,
          change,
          Date.parse(at) - FIRST_MOMENT,
        ]),
    ).toEqual([
      ['check_in', -1, 60_000],
      ['check_in_undone', 1, 120_000],
      ['check_in', -1, 180_000],
      ['check_in', 0, 240_000],
      ['opening', -1, 0],
    ]);
  });

  test('gets back from an undo what that check-in took', async () => {
    const {member, owner, booking} = await withHistory();
    await owner.call('POST /checkins/:id/undo', about({id: 'paid'}));
    expect(await member.balance()).toBe(7);
    await owner.call('POST /checkins/:id/undo', about({id: 'covered'}));
    expect(await member.balance()).toBe(7);
    expect(
      (await member.call('GET /bookings/:id', about(booking))).status,
    ).toBe('confirmed');
  });

  test('that a wrong clock marked expired is live again', async () => {
    const {statement} = await withHistory(
      "update passes set status = 'expired'",
    );
    expect((await statement()).pass.status).toBe('active');
  });

  test('that is unlimited has lines of nothing', async () => {
    const {statement} = await withHistory(
      'update passes set sessions = null, "sessionsLeft" = null',
    );
    expect((await statement()).lines.map(({change}) => change)).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });
});
