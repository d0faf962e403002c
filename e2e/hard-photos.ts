// `QR_PHOTOS=<folder> npm run bench:photos` plays each PNG of a foreign QR code
// through the scanner, and counts those that it reads.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from './testing/fixtures';

const PATIENCE = 3000;
const LEAST_SHARE = 0.75;

test('the web scanner reads hard photos', async ({club, open, camera}) => {
  test.setTimeout(0);
  const folder = process.env.QR_PHOTOS;
  expect(folder, 'QR_PHOTOS must name a folder of PNG files').toBeTruthy();
  const photos = readdirSync(folder).filter(name => name.endsWith('.png'));
  const app = await open(await club.holder(await club.branch()));
  await app.fetchedAhead();

  const missed = [];
  for (const name of photos) {
    await camera.showPicture(readFileSync(join(folder, name)));
    await app.tap('Отметиться');
    await app
      .text('Это не код клуба')
      .waitFor({timeout: PATIENCE})
      .catch(() => missed.push(name));
    await app.tap(/^(Назад|На главную)$/);
  }
  const read = photos.length - missed.length;
  console.log(`Read ${read} of ${photos.length}. Missed: ${missed.join(' ')}`);
  expect(read / photos.length).toBeGreaterThanOrEqual(LEAST_SHARE);
});
