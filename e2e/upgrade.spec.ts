import {MINUTE} from '@boxing-club/contract/club-time';
import {nextBuild} from './testing/builds';
import {
  buildOn,
  cachedPaths,
  emptyHttpCache,
  expect,
  test as base,
} from './testing/installed';
import {screenOf} from './testing/screen';

const test = base.extend({
  /** An installed app whose timers the test can hurry. */
  installWithClock: ({install}, provide) =>
    provide(async user => {
      const app = await install(user);
      await app.page.clock.install();
      await app.page.reload();
      await expect(app.button('Профиль')).toBeVisible();
      return app;
    }),

  /** Upgrades the server, and waits until the open tab has heard of the new build. */
  upgradeUnder: ({serveBuild}, provide) =>
    provide(async app => {
      await serveBuild(nextBuild);
      await emptyHttpCache(app);
      const compared = app.page.waitForEvent('requestfinished', request =>
        request.url().endsWith('/app/index.html'),
      );
      await app.page.evaluate("dispatchEvent(new Event('online'))");
      await compared;
    }),
});

const hide = ({page}) =>
  page.evaluate(`Object.defineProperty(document, 'hidden', {value: true, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.hidden`);

/** Lets minutes pass untouched, for as long as the old build is on the page. */
const takesOver = (app, oldBuild) =>
  expect(async () => {
    await app.page.clock.fastForward(MINUTE);
    expect(await buildOn(app)).not.toBe(oldBuild);
  }).toPass({timeout: 20_000});

test('an upgrade waits for a form, then takes over on Home and drops the old files', async ({
  club,
  installWithClock,
  upgradeUnder,
}) => {
  const app = await installWithClock(await club.holder(await club.branch()));
  const oldBuild = await buildOn(app);
  await app.tap('Профиль');
  await app.tap('Изменить данные');
  await app.fill({Имя: 'Дана'});
  await upgradeUnder(app);

  await app.page.clock.fastForward(5 * MINUTE);
  await hide(app);
  await app.tap('Сохранить');
  await app.sees('Дана');
  await app.tap('Назад');
  expect(await buildOn(app)).toBe(oldBuild);

  await takesOver(app, oldBuild);
  await expect(app.passCard).toContainText('8');
  await expect.poll(() => cachedPaths(app)).not.toContain(oldBuild);
  expect(await cachedPaths(app)).toContain(await buildOn(app));
});

test('an upgrade waits for a scan and its verdict, then takes over once the tab is hidden', async ({
  club,
  installWithClock,
  upgradeUnder,
  scan,
}) => {
  const member = await club.holder(await club.branch());
  const app = await installWithClock(member);
  const oldBuild = await buildOn(app);
  await scan(app, (await club.doorCode('club')).payload);
  await app.sees(/Мой зал/);
  await upgradeUnder(app);
  await hide(app);
  await app.tap(/Мой зал/);
  await app.sees('Проходите!');
  await app.page.clock.fastForward(MINUTE);
  await hide(app);
  await app.tap('Готово');
  await expect(app.passCard).toContainText('7');
  expect(await buildOn(app)).toBe(oldBuild);

  // The reload may end the script that hid the page before it answers.
  await Promise.all([app.page.waitForEvent('load'), hide(app).catch(() => {})]);
  await expect(app.passCard).toContainText('7');
  expect(await buildOn(app)).not.toBe(oldBuild);
  expect(await member.balance()).toBe(7);
});

test('an old tab opens screens that it has not loaded yet, beside a tab on the new build', async ({
  club,
  install,
  upgradeUnder,
}) => {
  const old = await install(await club.holder(await club.branch()));
  const oldBuild = await buildOn(old);
  await old.tap('Профиль');
  await upgradeUnder(old);

  const fresh = screenOf(await old.page.context().newPage());
  await fresh.page.goto(`${club.url}/app/`);
  await fresh.fetchedAhead();
  expect(await buildOn(fresh)).not.toBe(oldBuild);

  await old.tap('Изменить данные');
  await expect(old.field('Имя')).toBeVisible();
  expect(await buildOn(old)).toBe(oldBuild);
});

test('a member of staff comes back to the screens that they had chosen', async ({
  club,
  installWithClock,
  upgradeUnder,
}) => {
  const app = await installWithClock(await club.coach(await club.branch()));
  const oldBuild = await buildOn(app);
  await app.tap('К экранам участника');
  await expect(app.button('Отметиться')).toBeVisible();
  await upgradeUnder(app);
  await takesOver(app, oldBuild);
  await expect(app.button('Отметиться')).toBeVisible();
});

test('a tab left at sign-in over an upgrade signs in with its one code', async ({
  club,
  open,
  serveBuild,
}) => {
  const member = await club.holder(await club.branch());
  const app = await open();
  await app.fill({'Номер телефона': member.phone});
  const oldBuild = await buildOn(app);
  await serveBuild(nextBuild);
  club.travel(0, '12:00');

  await app.tap('Получить код');
  await expect(app.field('Код из SMS')).toBeVisible();
  await app.fill({'Код из SMS': club.lastCode(member.phone)});
  await expect(app.passCard).toContainText('8');
  expect(await buildOn(app)).not.toBe(oldBuild);
});
