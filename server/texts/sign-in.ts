import type {Language} from '@boxing-club/contract/club-rules';

export const SIGN_IN_SMS: Record<Language, (code: string) => string> = {
  ru: code => `${code} — код входа в боксёрский клуб. Никому его не сообщайте.`,
  kk: code => `${code} — бокс клубына кіру коды. Оны ешкімге айтпаңыз.`,
};
