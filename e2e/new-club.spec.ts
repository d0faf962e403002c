import {OWNER_PHONE} from '../server/testing/running-club';
import {expect, test} from './testing/fixtures';

test.use({
  settings: {KASPI_URL: '', KASPI_API_KEY: '', KASPI_DEVICE_TOKEN: ''},
});

test('an empty database becomes a working club through the screens alone', async ({
  club,
  signUp,
  camera,
}) => {
  test.slow();
  const [coachPhone, deskPhone] = [club.newPhone(), club.newPhone()];
  const owner = await signUp(OWNER_PHONE, 'Владелица');
  await owner.tap('Новый зал');
  await owner.fill({
    Название: 'Медеу',
    Широта: '43,24',
    Долгота: '76.95',
    'Понедельник: Открытие': '8:00',
    'Понедельник: Закрытие': '23.00',
  });
  await owner.tap('Так же всю неделю');
  await owner.tap('Сохранить');

  await owner.tap('Новый тренер');
  await owner.fill({
    'Номер телефона': coachPhone,
    'Имя для участников': 'Ерлан',
  });
  await owner.tick('Медеу');
  await owner.tap('Сохранить');

  await owner.tap('Новый сотрудник');
  await owner.fill({'Номер телефона': deskPhone.slice(2)});
  await owner.tick('Администратор зала');
  await owner.tick('Медеу');
  await owner.tap('Сохранить');

  await owner.tap('Медеу');
  await owner.tap('Новый абонемент');
  await owner.fill({
    Название: 'Месяц',
    'Цена, ₸': '24 000',
    'Число занятий': '12',
    'Срок, дней': '30',
  });
  await owner.tap('Сохранить');
  await owner.tap('Новая группа');
  await owner.pick('Ерлан');
  await owner.tick('пн');
  await owner.fill({
    Начало: '11.00',
    'Длительность, минут': '90',
    'Всего мест': '10',
  });
  await owner.tap('Сохранить');
  await owner.sees('пн · 11:00 · 90 мин', /24\s000\s₸/);

  const member = await signUp(club.newPhone(), 'Әлия');
  await member.tap(/Медеу/);
  await member.sees('Сегодня: 08:00–23:00');
  await member.tap('Купить');
  await member.tap(/Месяц/);
  await expect(member.button('Оплатить в клубе')).toBeVisible();
  await expect(member.button('Оплатить через Kaspi')).toHaveCount(0);
  await member.tap('Оплатить в клубе');

  const desk = await signUp(deskPhone, 'Администратор');
  await desk.tab('Касса');
  await desk.tap('Принять оплату');
  await desk.tap('Да, выдать абонемент');
  await desk.tap('Готово');
  await member.sees('Абонемент активен');
  await member.tap('На главную');
  await member.tap(/О зале/);
  await member.tap(/Взрослая группа/);
  await member.tap('Вступить');
  await member.sees('Вы в этой группе');
  await member.tap('Назад');
  await member.tap('Назад');

  await desk.tab('Зал');
  await desk.tap('QR-код для входа');
  await camera.showPicture(
    await desk.page
      .getByRole('img', {name: 'QR-код для входа'})
      .locator('..')
      .screenshot(),
  );
  await member.tap('Отметиться');
  await member.sees('Проходите!', '11', '11:00 · Ерлан');

  const coach = await signUp(coachPhone, 'Тренер');
  await coach.tap(/Пришли: 1 из 1/);
  await coach.sees('Әлия Тестова', /В зале с 10:0\d/);
});
