import {SECOND} from '@boxing-club/contract/club-time';
import {digitsIn} from '@boxing-club/contract/typed-input';
import {escapeMarkup} from '../escape';
import type {SmsSettings} from '../settings';
import {askProvider} from './provider';

/** Rejects, with a message that is safe to log, unless the gateway took the text. */
export type SendSms = (phone: string, text: string) => Promise<void>;

/** Under the app's own ten seconds, so that the member hears of a failure. */
const GATEWAY_WAIT = 8 * SECOND;
const FORM = 'application/x-www-form-urlencoded';

type Escape = (value: string) => string;

function escapeFor(contentType: string): Escape {
  if (contentType.includes('json')) {
    return value => JSON.stringify(value).slice(1, -1);
  }
  if (contentType.includes('xml')) {
    return escapeMarkup;
  }
  return contentType.includes(FORM) ? encodeURIComponent : value => value;
}

export function httpSmsSender(settings: SmsSettings): SendSms {
  const {SMS_URL, SMS_METHOD, SMS_BODY, SMS_SUCCESS} = settings;
  const headers = new Headers(settings.SMS_HEADERS);
  if (SMS_BODY && !headers.has('content-type')) {
    headers.set('content-type', FORM);
  }
  const escapeInBody = escapeFor(headers.get('content-type') ?? '');

  return async (phone, text) => {
    const values = {phone, digits: digitsIn(phone), text};
    const fill = (template: string, escape: Escape): string =>
      template.replace(
        /\{(phone|digits|text)\}/g,
        (_, name: keyof typeof values) => escape(values[name]),
      );
    const answer = await askProvider(
      fill(SMS_URL, encodeURIComponent),
      {
        method: SMS_METHOD,
        headers,
        body: SMS_BODY && fill(SMS_BODY, escapeInBody),
      },
      GATEWAY_WAIT,
    );
    if (!answer.ok) {
      throw new Error(`HTTP ${answer.status}`);
    }
    if (!SMS_SUCCESS.test(answer.text)) {
      throw new Error('the reply does not match SMS_SUCCESS');
    }
  };
}
