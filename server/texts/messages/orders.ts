import type {Messages} from './wording';

export const ORDER_MESSAGES = {
  order_paid: {
    type: 'payment',
    ru: {
      title: 'Оплата получена',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Действует по ${date}.`,
    },
    kk: {
      title: 'Төлем қабылданды',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Соңғы күні: ${date}.`,
    },
  },
  pass_entered: {
    type: 'payment',
    ru: {
      title: 'Абонемент добавлен',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Действует по ${date}.`,
    },
    kk: {
      title: 'Абонемент қосылды',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Соңғы күні: ${date}.`,
    },
  },
  order_failed: {
    type: 'payment',
    ru: {
      title: 'Оплата не прошла',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Попробуйте ещё раз или оплатите в клубе.`,
    },
    kk: {
      title: 'Төлем өтпеді',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Қайталап көріңіз немесе клубта төлеңіз.`,
    },
  },
  order_expired: {
    type: 'payment',
    ru: {
      title: 'Срок заказа истёк',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Оплата не поступила, оформите новый заказ.`,
    },
    kk: {
      title: 'Тапсырыс мерзімі өтті',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Төлем түспеді, жаңа тапсырыс беріңіз.`,
    },
  },
  payment_unconfirmed: {
    type: 'payment',
    ru: {
      title: 'Срок заказа истёк',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Kaspi не подтвердил оплату. Если деньги списаны, не платите снова: абонемент появится сам.`,
    },
    kk: {
      title: 'Тапсырыс мерзімі өтті',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Kaspi төлемді растамады. Ақша шегерілсе, қайта төлемеңіз: абонемент өзі қосылады.`,
    },
  },
  order_cancelled: {
    type: 'payment',
    ru: {
      title: 'Заказ отменён',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Заказ отменил администратор.`,
    },
    kk: {
      title: 'Тапсырыс жойылды',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Тапсырысты әкімші жойды.`,
    },
  },
  paid_twice: {
    type: 'payment',
    ru: {
      title: 'Вам вернут деньги',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. За одну покупку пришло две оплаты. За возвратом обратитесь к администратору.`,
    },
    kk: {
      title: 'Ақшаңыз қайтарылады',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Бір сатып алуға екі төлем түсті. Ақшаны қайтару үшін әкімшіге хабарласыңыз.`,
    },
  },
  refund_due: {
    type: 'payment',
    ru: {
      title: 'Вам вернут деньги',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Пробное занятие даётся один раз. За возвратом обратитесь к администратору.`,
    },
    kk: {
      title: 'Ақшаңыз қайтарылады',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Сынақ сабағы бір рет қана беріледі. Ақшаны қайтару үшін әкімшіге хабарласыңыз.`,
    },
  },
} satisfies Messages;
