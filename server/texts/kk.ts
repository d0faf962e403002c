import type {Texts} from './topics';

export const KAZAKH: Texts = {
  signInSms: code => `${code} — бокс клубына кіру коды. Оны ешкімге айтпаңыз.`,
  poster: {
    clubWide: 'Клубтың барлық залы',
    scan: 'Кодты клуб қосымшасында сканерлеңіз',
    scanAndChoose: 'Кодты қосымшада сканерлеп, залды таңдаңыз',
  },
  messages: {
    order_paid: {
      title: 'Төлем қабылданды',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. ${date} дейін жарамды.`,
    },
    order_failed: {
      title: 'Төлем өтпеді',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Қайталап көріңіз немесе клубта төлеңіз.`,
    },
    order_expired: {
      title: 'Тапсырыс мерзімі өтті',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Төлем түспеді, жаңа тапсырыс беріңіз.`,
    },
    refund_due: {
      title: 'Ақшаңыз қайтарылады',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Сынақ сабағы бір рет қана беріледі. Ақшаны қайтару үшін әкімшіге хабарласыңыз.`,
    },
    booking_requested: {
      title: 'Жаңа өтінім',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Оны қабылдаңыз немесе бас тартыңыз.`,
    },
    booking_cancelled: {
      title: 'Жазылу тоқтатылды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Бұл уақыт қайтадан бос.`,
    },
    booking_confirmed: {
      title: 'Жаттығу расталды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Бапкер сізді күтеді.`,
    },
    booking_declined: {
      title: 'Жаттығу болмайды',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Сабақ шегерілген жоқ.`,
    },
    booking_missed: {
      title: 'Жаттығуға келмедіңіз',
      body: ({branch, date, time}) =>
        `${branch}, ${date}, ${time}. Келгеніңіз белгіленбеген.`,
    },
    group_soon: {
      title: 'Жақында топтық жаттығу',
      body: ({subject, branch, time}) =>
        `${branch}, басталуы: ${time}. Бапкер: ${subject}.`,
    },
    booking_soon: {
      title: 'Жақында жеке жаттығу',
      body: ({subject, branch, time}) =>
        `${branch}, басталуы: ${time}. Бапкер: ${subject}.`,
    },
    pass_ending: {
      title: 'Абонемент аяқталып келеді',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Соңғы күні: ${date}.`,
    },
  },
};
