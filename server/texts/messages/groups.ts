import type {Messages} from './wording';

export const GROUP_MESSAGES = {
  group_moved: {
    type: 'info',
    ru: {
      title: 'У группы новое расписание',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays} в ${time}. Ближайшее занятие — ${date}.`,
    },
    kk: {
      title: 'Топтың кестесі өзгерді',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Келесі сабақ: ${date}.`,
    },
  },
  group_new_coach: {
    type: 'info',
    ru: {
      title: 'У группы новый тренер',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays} в ${time}. Ближайшее занятие — ${date}.`,
    },
    kk: {
      title: 'Топтың бапкері ауысты',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Келесі сабақ: ${date}.`,
    },
  },
  group_resumed: {
    type: 'info',
    ru: {
      title: 'Группа снова занимается',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays} в ${time}. Ближайшее занятие — ${date}.`,
    },
    kk: {
      title: 'Топ сабақтары қайта басталды',
      body: ({branch, weekdays, date, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Келесі сабақ: ${date}.`,
    },
  },
  group_stopped: {
    type: 'info',
    ru: {
      title: 'Группа больше не занимается',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays} в ${time}. Другую можно выбрать на странице зала.`,
    },
    kk: {
      title: 'Топ сабақтары тоқтатылды',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Басқа топты зал бетінен таңдауға болады.`,
    },
  },
  group_removed: {
    type: 'info',
    ru: {
      title: 'Вы больше не в группе',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays} в ${time}. Администратор убрал вас из списка. Абонемент не изменился.`,
    },
    kk: {
      title: 'Сіз топтан шығарылдыңыз',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Әкімші сізді тізімнен шығарды. Абонемент өзгерген жоқ.`,
    },
  },
  seat_lapsed: {
    type: 'info',
    ru: {
      title: 'Вы больше не в группе',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays} в ${time}. Абонемент закончился больше 14 дней назад, и место освободилось.`,
    },
    kk: {
      title: 'Топтағы орныңыз босатылды',
      body: ({branch, weekdays, time}) =>
        `${branch}: ${weekdays}, сағат ${time}. Абонементіңіздің біткеніне 14 күннен асты.`,
    },
  },
  branch_switched_off: {
    type: 'info',
    ru: {
      title: 'Зал временно не работает',
      body: ({branch}) =>
        `${branch}. Когда зал откроется, действующие абонементы будут продлены на дни простоя.`,
    },
    kk: {
      title: 'Зал уақытша жұмыс істемейді',
      body: ({branch}) =>
        `${branch}. Зал ашылғанда жарамды абонементтер жабық тұрған күндерге ұзартылады.`,
    },
  },
  branch_reopened: {
    type: 'info',
    ru: {
      title: 'Зал снова работает',
      body: ({branch, subject, date}) =>
        `${branch}. Абонемент «${subject}» действует по ${date}.`,
    },
    kk: {
      title: 'Зал қайта ашылды',
      body: ({branch, subject, date}) =>
        `${branch}. «${subject}» абонементінің соңғы күні: ${date}.`,
    },
  },
} satisfies Messages;
