import {MINUTE} from '@boxing-club/contract/club-time';
import {PROBLEMS} from '@boxing-club/contract/problems';
import {readPhone, spacedPhone} from '@boxing-club/contract/typed-input';
import {checkedKey, requireClub, withPatientStore} from '../database/storage';
import {OperatorError} from '../errors/operator-error';
import {keyedWith} from '../secrets';
import {StorageSettings, readSettings} from '../settings';
import {CODE_LIFE, issueCodeByHand} from '../sign-in/codes';

/** The number may come as several words, as when it is typed with spaces and no quotes. */
export async function printSignInCode(words: string[]): Promise<void> {
  const phone = readPhone(words.join(' '));
  if ('problem' in phone) {
    throw new OperatorError(`The number is wrong: ${PROBLEMS[phone.problem]}.`);
  }
  const settings = readSettings(StorageSettings, process.env);
  await requireClub(settings);
  const code = await withPatientStore(settings, Date.now, store =>
    store.write(async scope => {
      const key = await checkedKey(scope.db, settings.DATA_DIR);
      if (!key) {
        throw new OperatorError(
          'Start the club with `boxing-club serve` first.',
        );
      }
      return issueCodeByHand(scope, keyedWith(key), phone.value);
    }),
  );
  console.log(
    `Sign-in code for ${spacedPhone(phone.value)}: ${code}\nEnter the number in the app, then this code, within ${CODE_LIFE / MINUTE} minutes.`,
  );
}
