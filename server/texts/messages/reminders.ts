import type {Messages} from './wording';

export const REMINDER_MESSAGES = {
  group_soon: {
    type: 'reminder',
    ru: {
      title: 'Скоро тренировка в группе',
      body: ({subject, branch, time}) =>
        `${branch}, начало в ${time}. Тренер: ${subject}.`,
    },
    kk: {
      title: 'Жақында топтық жаттығу',
      body: ({subject, branch, time}) =>
        `${branch}, басталуы: ${time}. Бапкер: ${subject}.`,
    },
  },
  booking_soon: {
    type: 'reminder',
    ru: {
      title: 'Скоро индивидуальная тренировка',
      body: ({subject, branch, time}) =>
        `${branch}, начало в ${time}. Тренер: ${subject}.`,
    },
    kk: {
      title: 'Жақында жеке жаттығу',
      body: ({subject, branch, time}) =>
        `${branch}, басталуы: ${time}. Бапкер: ${subject}.`,
    },
  },
  pass_ending: {
    type: 'reminder',
    ru: {
      title: 'Абонемент заканчивается',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Последний день: ${date}.`,
    },
    kk: {
      title: 'Абонемент аяқталып келеді',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Соңғы күні: ${date}.`,
    },
  },
} satisfies Messages;
