import type {Messages} from './wording';

export const PASS_MESSAGES = {
  pass_corrected: {
    type: 'info',
    ru: {
      title: 'Абонемент исправлен',
      body: ({subject, branch, date, sessions}) =>
        `«${subject}», ${branch}. Остаток: ${sessions}. Последний день: ${date}. Причина — в выписке.`,
    },
    kk: {
      title: 'Абонемент түзетілді',
      body: ({subject, branch, date, sessions}) =>
        `«${subject}», ${branch}. Қалдығы: ${sessions}. Соңғы күні: ${date}. Себебі үзіндіде көрсетілген.`,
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
