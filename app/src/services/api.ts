import {CLOCK_HEADER} from '@boxing-club/contract/club-rules';
import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import type {
  Endpoint,
  ParamsOf,
  ReplyOf,
  SentOf,
} from '@boxing-club/contract/endpoints';
import type {RefusalBody} from '@boxing-club/contract/refusals';
import axios, {type AxiosResponse} from 'axios';
import {SERVER_URL} from '../device/buildSettings';
import {setOffline} from '../store/connection';
import {setServerClock} from '../store/serverClock';
import {endSignIn, useSignIn} from '../store/signIn';
import {currentLanguage} from '../text/language';

const TIMEOUT = 10 * SECOND;
const UPLOAD_TIMEOUT = 3 * MINUTE;

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<Name, Value>;

/** A call's path parameters, with its `query`, `body` or uploaded `form`. */
export type CallInput<E extends Endpoint> = ParamsOf<E> &
  Part<'query', SentOf<E, 'query'>> &
  Part<'body', SentOf<E, 'body'>> & {form?: FormData};

export class CallFailed extends Error {
  /** The server's own answer; null when there was none to read. */
  readonly refusal: RefusalBody | null;
  /** A network failure, a timeout or a bare 5xx. */
  readonly unanswered: boolean;

  constructor(refusal: RefusalBody | null, unanswered: boolean) {
    super(refusal?.reason ?? 'no answer');
    this.refusal = refusal;
    this.unanswered = unanswered;
  }
}

export const refusalIn = (error: unknown): RefusalBody | null =>
  error instanceof CallFailed ? error.refusal : null;

/** The full address of a path that the server gave, such as a photo's. */
export const onServer = (path: string): string => SERVER_URL + path;

export const httpClient = axios.create({
  baseURL: SERVER_URL,
  validateStatus: null,
});

function send<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  token: string | null,
  signal?: AbortSignal,
): Promise<AxiosResponse> {
  const [method, path = ''] = endpoint.split(' ');
  const parts: Record<string, unknown> = input;
  return httpClient.request({
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(parts[name])),
    ),
    params: parts.query,
    signal,
    data: input.form ?? parts.body ?? (method === 'POST' ? {} : undefined),
    timeout: input.form ? UPLOAD_TIMEOUT : TIMEOUT,
    headers: {
      'Accept-Language': currentLanguage(),
      ...(token && {Authorization: `Bearer ${token}`}),
      ...(input.form && {'Content-Type': 'multipart/form-data'}),
    },
  });
}

/** Makes one call, once. Unless it is aborted, it rejects with `CallFailed`. */
export async function callClub<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  signal?: AbortSignal,
): Promise<ReplyOf<E>> {
  const {token} = useSignIn.getState();
  const reply = await send(endpoint, input, token, signal).catch(error => {
    // A call that the app itself gave up says nothing about the connection.
    if (axios.isCancel(error)) {
      throw error;
    }
    return null;
  });
  const refusal: RefusalBody | null =
    typeof reply?.data?.reason === 'string' ? reply.data : null;
  const unanswered = !reply || (reply.status >= 500 && !refusal);
  setOffline(unanswered);

  const clock = Number(reply?.headers[CLOCK_HEADER]);
  if (clock) {
    setServerClock(clock);
  }
  if (reply && reply.status < 300 && typeof reply.data === 'object') {
    return reply.data;
  }
  const stillSignedIn = token && token === useSignIn.getState().token;
  if (refusal?.reason === 'signed_out' && stillSignedIn) {
    void endSignIn(true);
  }
  throw new CallFailed(refusal, unanswered);
}
