import type {Language} from '@boxing-club/contract/club-rules';

type PosterTexts = Record<'clubWide' | 'scan' | 'scanAndChoose', string>;

export const POSTER_TEXTS: Record<Language, PosterTexts> = {
  ru: {
    clubWide: 'Все залы клуба',
    scan: 'Отсканируйте код в приложении клуба',
    scanAndChoose: 'Отсканируйте код в приложении и выберите зал',
  },
  kk: {
    clubWide: 'Клубтың барлық залы',
    scan: 'Кодты клуб қосымшасында сканерлеңіз',
    scanAndChoose: 'Кодты қосымшада сканерлеп, залды таңдаңыз',
  },
};
