import {CLOCK_HEADER} from '@boxing-club/contract/club-rules';
import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import type {
  Endpoint,
  ParamsOf,
  ReplyOf,
  SentOf,
} from '@boxing-club/contract/endpoints';
import type {RefusalBody} from '@boxing-club/contract/refusals';
import axios, {AxiosError, type AxiosResponse} from 'axios';
import {SERVER_URL} from '../device/buildSettings';
import {isLineBusy, setOffline, useConnection} from '../store/connection';
import {readKey} from '../store/readCache';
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
  /** A network failure, a timeout, a bare 5xx or a reply that is not the server's. */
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
  // We use no cookies, and the look for one holds up every call in a browser.
  withXSRFToken: false,
  transitional: {clarifyTimeoutError: true},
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

let answersHeard = 0;
let changedAt = 0;
useSignIn.subscribe(() => (changedAt = 0));

/** When the server last answered a change sent from here, by its own clock. */
export const lastOwnChangeAt = (): number => changedAt;

/**
 * Asks whether the server is there; the call itself records the answer. As a
 * query it is asked once for calls that fail together, and a check-in cancels it.
 */
export function probeServer(): void {
  void useSignIn.getState().queries.prefetchQuery({
    queryKey: readKey('GET /health', {second: Math.floor(Date.now() / SECOND)}),
    queryFn: ({signal}) => callClub('GET /health', {}, signal),
    staleTime: 0,
    gcTime: 0,
  });
}

/**
 * One lost call is not Offline while the server answers others, so `/health`
 * decides, unless the server has been silent for a whole timeout already. A
 * check-in is sent several times over, and its losses count for nothing.
 */
function weighLoss(conclusive: boolean): void {
  if (isLineBusy()) {
    return;
  }
  if (conclusive) {
    setOffline(true);
  } else if (!useConnection.getState().offline) {
    probeServer();
  }
}

/** Makes one call, once. Unless it is aborted, it rejects with `CallFailed`. */
export async function callClub<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  signal?: AbortSignal,
): Promise<ReplyOf<E>> {
  const {token} = useSignIn.getState();
  const heardBefore = answersHeard;
  const lost = (timedOut: boolean): CallFailed => {
    const silent = answersHeard === heardBefore;
    weighLoss(silent && (timedOut || endpoint === 'GET /health'));
    return new CallFailed(null, true);
  };
  const reply = await send(endpoint, input, token, signal).catch(error => {
    // A call that the app itself gave up says nothing about the connection.
    throw axios.isCancel(error)
      ? error
      : lost(error.code === AxiosError.ETIMEDOUT);
  });
  const clock = Number(reply.headers[CLOCK_HEADER]);
  const refusal: RefusalBody | null =
    typeof reply.data?.reason === 'string' ? reply.data : null;
  // A Wi-Fi login page answers 200 too, but without the server's clock.
  const succeeded =
    reply.status < 300 && clock > 0 && typeof reply.data === 'object';
  if (!succeeded && !refusal) {
    throw lost(false);
  }

  answersHeard += 1;
  if (clock) {
    setServerClock(clock);
    changedAt = endpoint.startsWith('GET') ? changedAt : clock;
  }
  setOffline(false);
  if (succeeded) {
    return reply.data;
  }
  const stillSignedIn = token && token === useSignIn.getState().token;
  // With a wait, the sign-in only looks too old: the server's clock has jumped.
  const ended = refusal?.reason === 'signed_out' && !refusal.retryAfterSec;
  if (ended && stillSignedIn) {
    void endSignIn(true);
  }
  throw new CallFailed(refusal, false);
}
