import type {Texts} from './topics';

export const RUSSIAN: Texts = {
  signInSms: code =>
    `${code} — код входа в боксёрский клуб. Никому его не сообщайте.`,
  poster: {
    clubWide: 'Все залы клуба',
    scan: 'Отсканируйте код в приложении клуба',
    scanAndChoose: 'Отсканируйте код в приложении и выберите зал',
  },
  messages: {
    order_paid: {
      title: 'Оплата получена',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Действует по ${date}.`,
    },
    order_failed: {
      title: 'Оплата не прошла',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Попробуйте ещё раз или оплатите в клубе.`,
    },
    order_expired: {
      title: 'Срок заказа истёк',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Оплата не поступила, оформите новый заказ.`,
    },
    refund_due: {
      title: 'Вам вернут деньги',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Пробное занятие даётся один раз. За возвратом обратитесь к администратору.`,
    },
    booking_requested: {
      title: 'Новая заявка',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Примите или отклоните её.`,
    },
    booking_cancelled: {
      title: 'Запись отменена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Это время снова свободно.`,
    },
    booking_confirmed: {
      title: 'Тренировка подтверждена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Тренер ждёт вас.`,
    },
    booking_declined: {
      title: 'Тренировка не состоится',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Занятие не списано.`,
    },
    booking_missed: {
      title: 'Тренировка пропущена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Отметки о приходе нет.`,
    },
    group_soon: {
      title: 'Скоро тренировка в группе',
      body: ({subject, branch, time}) =>
        `${branch}, начало в ${time}. Тренер: ${subject}.`,
    },
    booking_soon: {
      title: 'Скоро индивидуальная тренировка',
      body: ({subject, branch, time}) =>
        `${branch}, начало в ${time}. Тренер: ${subject}.`,
    },
    pass_ending: {
      title: 'Абонемент заканчивается',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Последний день: ${date}.`,
    },
  },
};
