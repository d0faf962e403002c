// `npm run pictures` takes the screenshots in docs/pictures from the real app.
import {everyDay} from '../server/testing/running-club';
import sharp from 'sharp';
import {test} from './testing/fixtures';
import {untilStill} from './testing/still';

async function save(screen, name, words) {
  await screen.sees(words);
  await untilStill(screen.page);
  await sharp(await screen.page.screenshot())
    .png({palette: true, dither: 0.6})
    .toFile(`docs/pictures/${name}.png`);
}

test.use({deviceScaleFactor: 1.5});

test('the README', async ({demoUrl, device}) => {
  const app = await device(demoUrl);
  await app.tap(/^Участник/);
  await app.tap(/^Ввести код/);
  await app.sees('Ближайшая тренировка');
  await untilStill(app.page);
  // The demo has only just made this notice, so it comes as a toast.
  await app.text('Тренировка подтверждена').waitFor({state: 'hidden'});
  await save(app, 'home', 'Ближайшая тренировка');
  await app.tap('Отметиться');
  await app.tap('Общий код клуба');
  await save(app, 'branch-sheet', 'В каком вы зале?');
  await app.tap(/Мой зал/);
  await save(app, 'admitted', 'Проходите!');
  await app.tap('Готово');
  await app.tap('Профиль');
  await app.pick('Қазақша');
  await app.tap('Артқа');
  await app.page.emulateMedia({colorScheme: 'dark'});
  await app.tap('Белгілену');
  await app.tap('Алмалы');
  await save(app, 'already-checked-in', 'Сіз белгіленіп қойғансыз');
});

test('the refusals', async ({club, open, scan}) => {
  const home = await club.branch({
    name: 'Медеу',
    hours: everyDay('18:00', '22:00'),
  });
  const other = await club.branch({name: 'Алатау'});
  const member = await club.holder(home, {validDays: 2});
  const app = await open(member);
  async function refusal(name, code, words) {
    await scan(app, code);
    await save(app, name, words);
    await app.tap('На главную');
  }
  await scan(app, 'hello');
  await save(app, 'not-club-code', /Это не код клуба/);
  await app.tap('Назад');
  await refusal('code-invalid', `${home.payload}x`, /больше не действует/);
  await refusal('wrong-branch', other.payload, /для зала «Медеу»/);
  await refusal('branch-closed', home.payload, 'Зал закрыт');
  await app.page.route(/checkins$|attempts/, route => route.abort());
  await refusal('unknown', home.payload, 'Результат неизвестен');
  await app.page.unrouteAll();
  club.travel(4, '19:00');
  await club.order(member, await club.product(home));
  await refusal('no-valid-pass', home.payload, 'Код заказа');
});
