import {expect, test} from './testing/fixtures';

test('the demo lets someone with no camera try both codes', async ({
  demoUrl,
  device,
}) => {
  const app = await device(demoUrl, {permissions: []});
  await app.tap(/^Участник/);
  await app.tap(/^Ввести код \d{6}$/);
  await expect(app.passCard).toContainText('осталось');
  const home = await app.page.getByRole('heading').first().textContent();
  await app.tap('Отметиться');
  await app.tap('Общий код клуба');
  await expect(app.page.getByRole('dialog').getByRole('button')).toHaveCount(7);
  await app.tap(/Мой зал/);
  await app.sees('Проходите!');
  await app.tap('Готово');
  await app.tap('Отметиться');
  await app.tap(home);
  await app.sees('Вы уже отметились');
});

test('a real club shows no demo people, sign-in codes or door codes', async ({
  club,
  open,
}) => {
  const member = await club.holder(await club.branch());
  const app = await open(member);
  await app.tap('Отметиться');
  await app.sees(/Наведите камеру/);
  await expect(app.text(/Демо/)).toHaveCount(0);

  const stranger = await open();
  await stranger.fill({'Номер телефона': club.newPhone()});
  await expect(stranger.text(/Демо/)).toHaveCount(0);
  await stranger.tap('Получить код');
  await stranger.sees('Изменить номер');
  await expect(stranger.text(/Демо/)).toHaveCount(0);
});
