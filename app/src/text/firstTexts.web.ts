import type {Language} from '@boxing-club/contract/club-rules';
import kkCommon from '../../translations/kk/common.json';
import kkForms from '../../translations/kk/forms.json';
import kkSignIn from '../../translations/kk/sign-in.json';
import ruCommon from '../../translations/ru/common.json';
import ruForms from '../../translations/ru/forms.json';
import ruSignIn from '../../translations/ru/sign-in.json';

const joined = (...parts: {reason: object}[]): object =>
  Object.assign({}, ...parts, {
    reason: Object.assign({}, ...parts.map(part => part.reason)),
  });

/** What sign-in needs. The rest comes with the signed-in screens' code. */
export const FIRST_TEXTS: Record<Language, object> = {
  ru: joined(ruCommon, ruForms, ruSignIn),
  kk: joined(kkCommon, kkForms, kkSignIn),
};
