// All that the server itself says to members. The app has its own translations.
import {LANGUAGES, type Language} from '@boxing-club/contract/club-rules';
import type {FastifyRequest} from 'fastify';
import {blanksOf} from './blanks';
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
  facts: MessageFacts,
  now: number,
): {title: string; body: string} {
  const {title, body} = TOPICS[topic][language];
  return {title, body: body(blanksOf(language, facts, now))};
}
