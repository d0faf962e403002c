import type {Language} from '@boxing-club/contract/club-rules';

interface PosterTexts {
  clubWide: string;
  /** The steps, in order. The first points to the address printed under them. */
  open: string;
  signIn: string;
  scan: string;
  scanAndChoose: string;
  /** For a browser that asks for a poster by a link that has died. */
  deadLink: string;
}

export const POSTER_TEXTS: Record<Language, PosterTexts> = {
  ru: {
    clubWide: 'Все залы клуба',
    open: 'Откройте приложение клуба или сайт по адресу внизу',
    signIn: 'Войдите по номеру телефона',
    scan: 'Нажмите «Отметиться» и наведите камеру на код',
    scanAndChoose:
      'Нажмите «Отметиться», наведите камеру на код и выберите зал',
    deadLink:
      'Эта ссылка на плакат больше не действует. Вернитесь в приложение и нажмите «Распечатать плакат» ещё раз.',
  },
  kk: {
    clubWide: 'Клубтың барлық залы',
    open: 'Клуб қосымшасын немесе төмендегі сайтты ашыңыз',
    signIn: 'Телефон нөміріңізбен кіріңіз',
    scan: '«Белгілену» түймесін басып, камераны кодқа бағыттаңыз',
    scanAndChoose:
      '«Белгілену» түймесін басып, кодты сканерлеңіз де, залды таңдаңыз',
    deadLink:
      'Плакаттың бұл сілтемесі енді жарамсыз. Қосымшаға оралып, «Плакатты басып шығару» түймесін қайта басыңыз.',
  },
};
