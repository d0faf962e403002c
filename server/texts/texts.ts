// All that the server itself says to members. The app has its own translations.
import {LANGUAGES, type Language} from '@boxing-club/contract/club-rules';
import {
  clubDate,
  clubTime,
  dateInDigits,
} from '@boxing-club/contract/club-time';
import type {FastifyRequest} from 'fastify';
import type {MessageFacts} from './messages/wording';
import {TOPICS, type Topic} from './topics';

/** The first of our languages that `Accept-Language` lists. */
export function languageOf(request: FastifyRequest): Language {
  const listed = (request.headers['accept-language'] ?? '')
    .toLowerCase()
    .split(/[\s,;-]+/);
  return (
    listed.find((tag): tag is Language =>
      LANGUAGES.includes(tag as Language),
    ) ?? 'ru'
  );
}

export function wordMessage(
  language: Language,
  topic: Topic,
  {subject, branch, moment}: MessageFacts,
): {title: string; body: string} {
  const {title, body} = TOPICS[topic][language];
  const date = dateInDigits(clubDate(moment));
  return {title, body: body({subject, branch, date, time: clubTime(moment)})};
}
