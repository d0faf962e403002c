import type {Messages} from './wording';

export const PASS_MESSAGES = {
  pass_corrected: {
    type: 'info',
    ru: {
      title: 'Абонемент исправлен',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Последний день: ${date}. Остаток и причина — в выписке.`,
    },
    kk: {
      title: 'Абонемент түзетілді',
      body: ({subject, branch, date}) =>
        `«${subject}», ${branch}. Соңғы күні: ${date}. Қалдығы мен себебі үзіндіде көрсетілген.`,
    },
  },
  pass_cancelled: {
    type: 'info',
    ru: {
      title: 'Абонемент аннулирован',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Причина — в выписке.`,
    },
    kk: {
      title: 'Абонементтің күші жойылды',
      body: ({subject, branch}) =>
        `«${subject}», ${branch}. Себебі үзіндіде көрсетілген.`,
    },
  },
} satisfies Messages;
