import {OWNER_PHONE} from '../server/testing/running-club';
import {expect, test} from './testing/fixtures';

const tenge = amount => new RegExp(`${amount.replace(' ', '\\s')}\\s₸`);

async function openTheClub(owner, deskPhone) {
  await owner.tap('Новый зал');
  await owner.fill({
    Название: 'Медеу',
    Широта: '43,24',
    Долгота: '76.95',
    'Понедельник: Открытие': '8:00',
    'Понедельник: Закрытие': '23.00',
  });
  await owner.tap('Сохранить');
  await owner.tap('Новый сотрудник');
  await owner.fill({'Номер телефона': deskPhone});
  await owner.tick('Администратор зала');
  await owner.tick('Медеу');
  await owner.tap('Сохранить');
  await owner.tap('Медеу');
  for (const [title, price, sessions] of [
    ['Месяц', '24 000', '12'],
    ['Квартал', '60 000', '36'],
  ]) {
    await owner.tap('Новый абонемент');
    await owner.fill({
      Название: title,
      'Цена, ₸': price,
      'Число занятий': sessions,
      'Срок, дней': '30',
    });
    await owner.tap('Сохранить');
    await owner.sees(tenge(price));
  }
}

async function hangThePoster(desk, camera) {
  await desk.tab('Зал');
  await desk.tap('QR-код для входа');
  await camera.showPicture(
    await desk.page
      .getByRole('img', {name: 'QR-код для входа'})
      .locator('..')
      .screenshot(),
  );
  await desk.tap('Назад');
}

test('an opening day, through the screens alone', async ({
  club,
  signUp,
  camera,
}) => {
  test.slow();
  const [deskPhone, paperPhone, walkInPhone] = [1, 2, 3].map(club.newPhone);
  await openTheClub(await signUp(OWNER_PHONE, 'Владелица'), deskPhone);
  const desk = await signUp(deskPhone, 'Дана');
  await hangThePoster(desk, camera);

  await test.step('a paper pass is carried over, and its owner scans', async () => {
    await desk.tab('Касса');
    await desk.tap('Продать');
    await desk.fill({
      'Номер телефона': paperPhone,
      Имя: 'Серік',
      Фамилия: 'Ахметов',
    });
    await desk.pick(/Месяц/);
    await desk.page.getByRole('switch', {name: /Бумажный абонемент/}).click();
    await desk.fill({'Осталось занятий': '5', 'Последний день': '20.06.2031'});
    await desk.tap('Выдать абонемент');
    await desk.sees('Абонемент выдан');
    await desk.tap('Назад');

    const serik = await signUp(paperPhone, 'Серік');
    await serik.tap(/Медеу/);
    await expect(serik.passCard).toContainText('20 июня');
    await serik.tap('Отметиться');
    await serik.sees('Проходите!', '4');
  });

  await test.step('a member is refused, pays and is admitted in four taps', async () => {
    await desk.tab('Вход');
    const aliya = await signUp(club.newPhone(), 'Әлия');
    await aliya.tap(/Медеу/);
    await aliya.tap('Отметиться');
    await aliya.sees('Нет действующего абонемента');

    const row = desk.page.getByRole('group', {name: 'Әлия Тестова'});
    await row.getByRole('button', {name: 'Продать'}).click();
    await desk.pick(/Месяц/);
    await desk.tap(tenge('Принять 24\\s000'));
    await desk.tap('Отметить вход');
    await desk.sees('Проходите!', '11');
    await desk.tap('Готово');
    await desk.sees('Сегодня пришли: 2 · отказы: 1');
    await expect(row).toHaveCount(0);
  });

  await test.step('a wrong sale is cancelled, and the right one made', async () => {
    await desk.tab('Касса');
    await desk.tap('Продать');
    await desk.fill({
      'Номер телефона': walkInPhone,
      Имя: 'Айгерім',
      Фамилия: 'Қасымова',
    });
    await desk.pick(/Квартал/);
    await desk.tap(tenge('Принять 60\\s000'));
    await desk.sees('Абонемент выдан');
    await desk.tap('Назад');

    await desk.tap('Найти участника');
    await desk.fill({'Имя или часть номера': 'касымова'});
    await desk.tap(/Айгерім Қасымова/);
    await desk.tap('Отменить абонемент');
    await desk.fill({
      'Возвращено участнику, ₸': '60 000',
      Причина: 'Просила месяц',
    });
    await desk.tap('Отменить абонемент');
    await desk.tap('Выписка');
    await desk.sees('Абонемент отменён', 'Просила месяц', /Дана Тестова/);
    await desk.tap('Назад');
    await desk.tap('Продать');
    await desk.pick(/Месяц/);
    await desk.tap(tenge('Принять 24\\s000'));
    await desk.sees('Абонемент выдан');
    await desk.tap('Готово');
    await desk.tap('Назад');
    await desk.tap('Назад');
  });

  await test.step('the takings equal the cash that changed hands', async () => {
    await desk.tap('Выручка');
    for (const [label, amount] of [
      ['Наличные', '108 000'],
      ['Kaspi', '0'],
      ['Возвраты', '60 000'],
    ]) {
      await expect(desk.text(label).first().locator('..')).toHaveText(
        new RegExp(`^${label}\\D?${tenge(amount).source}$`),
      );
    }
  });
});
