import {MINUTE} from '@boxing-club/contract/club-time';
import QRCode from 'qrcode';
import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';
import {QR_OPTIONS} from './door-codes';

const club = await clubForThisFile();

const linkOf = async gym =>
  (await gym.admin.call('GET /codes/:id', about(gym))).posterUrl;

test('a code holds 128 random bits and stays coarse enough for a cheap camera', async () => {
  const gym = await club.branch();
  expect(gym.payload).toBe(`chk1|${gym.id}|${gym.secret}`);
  expect(Buffer.from(gym.secret, 'base64url')).toHaveLength(16);
  expect(
    QRCode.create(gym.payload, QR_OPTIONS).modules.size,
  ).toBeLessThanOrEqual(29);
});

test.each(['Әуезов', 'Ұ'.repeat(80), null])(
  'the poster of %s is one A4 page',
  async name => {
    const id = name ? (await club.branch({name})).id : 'club';
    const {headers, body} = await (
      await club.owner()
    ).fetch(`/codes/${id}/poster`);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(body.toString('latin1').match(/\/MediaBox \[.*\]/g)).toEqual([
      '/MediaBox [0 0 595.28 841.89]',
    ]);
  },
);

test("a poster's link needs no header, for ten minutes and for that poster only", async () => {
  const [gym, other] = [await club.branch(), await club.branch()];
  const {posterUrl} = await (
    await club.owner()
  ).call('GET /codes/:id', about(gym));
  expect(posterUrl).not.toContain(gym.secret);
  for (const forged of [
    posterUrl.replace(gym.id, other.id),
    posterUrl.replace('until=', 'until=1'),
    `/posters/${gym.id}`,
  ]) {
    await expectOutcome(club.stranger.fetch(forged), 'forbidden');
  }
  club.pass(10 * MINUTE - 1);
  await expectOutcome(club.stranger.fetch(posterUrl), 'ok');
  club.pass(1);
  await expectOutcome(club.stranger.fetch(posterUrl), 'forbidden');
});

test('the link dies with a rotation, and with the role', async () => {
  const gym = await club.branch();
  const old = await linkOf(gym);
  const {posterUrl} = await gym.admin.call(
    'POST /codes/:id/rotate',
    about(gym),
  );
  await expectOutcome(club.stranger.fetch(old), 'forbidden');
  await expectOutcome(club.stranger.fetch(posterUrl), 'ok');
  await (
    await club.owner()
  ).call('PUT /staff', {
    body: {phone: gym.admin.phone, roles: [], staffBranchIds: []},
  });
  await expectOutcome(club.stranger.fetch(posterUrl), 'forbidden');
});
