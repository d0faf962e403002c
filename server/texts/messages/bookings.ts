import type {Messages} from './wording';

export const BOOKING_MESSAGES = {
  booking_requested: {
    type: 'booking',
    ru: {
      title: 'Новая заявка',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Примите или отклоните её.`,
    },
    kk: {
      title: 'Жаңа өтінім',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Оны қабылдаңыз немесе бас тартыңыз.`,
    },
  },
  booking_cancelled: {
    type: 'booking',
    ru: {
      title: 'Запись отменена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Это время снова свободно.`,
    },
    kk: {
      title: 'Жазылу тоқтатылды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Бұл уақыт қайтадан бос.`,
    },
  },
  booking_confirmed: {
    type: 'booking',
    ru: {
      title: 'Тренировка подтверждена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Тренер ждёт вас.`,
    },
    kk: {
      title: 'Жаттығу расталды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Бапкер сізді күтеді.`,
    },
  },
  booking_declined: {
    type: 'booking',
    ru: {
      title: 'Тренировка не состоится',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Занятие не списано.`,
    },
    kk: {
      title: 'Жаттығу болмайды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Сабақ шегерілген жоқ.`,
    },
  },
  booking_declined_after_check_in: {
    type: 'booking',
    ru: {
      title: 'Тренировка не состоится',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Учтено только само посещение зала.`,
    },
    kk: {
      title: 'Жаттығу болмайды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Тек залға келгеніңіз есептелді.`,
    },
  },
  booking_missed: {
    type: 'booking',
    ru: {
      title: 'Тренировка пропущена',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Отметки о приходе нет.`,
    },
    kk: {
      title: 'Жаттығуға келмедіңіз',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Келгеніңіз белгіленбеген.`,
    },
  },
} satisfies Messages;
