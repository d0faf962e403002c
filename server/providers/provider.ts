export interface ProviderAnswer {
  ok: boolean;
  status: number;
  text: string;
}

/** The request may have arrived and been acted on. */
export class Unanswered extends Error {}

/** Any other failure comes before a byte is sent: no such host, no connection, a bad certificate. */
const AFTER_SENDING =
  /^(TimeoutError|ECONNRESET|EPIPE|UND_ERR_(SOCKET|HEADERS|BODY|RES)|HPE_)/;

/**
 * One call to an outside service. Its address and headers hold credentials, so
 * no redirect is followed and an error says only what kind it was.
 */
export async function askProvider(
  url: string,
  request: RequestInit,
  waitMs: number,
): Promise<ProviderAnswer> {
  try {
    const signal = AbortSignal.timeout(waitMs);
    const reply = await fetch(url, {...request, redirect: 'manual', signal});
    return {ok: reply.ok, status: reply.status, text: await reply.text()};
  } catch (error) {
    const {name, cause} = error as Error & {cause?: {code?: string}};
    const kind = cause?.code ?? name;
    const Failure = AFTER_SENDING.test(kind) ? Unanswered : Error;
    throw new Failure(`no answer (${kind})`);
  }
}
