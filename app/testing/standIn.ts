// A server for jest, behind the app's own axios client. It is held to the
// contract: a request, reply or refusal that does not fit it fails the test.
import {CLOCK_HEADER} from '@boxing-club/contract/club-rules';
import {DEMO_ENDPOINTS, ENDPOINTS} from '@boxing-club/contract/endpoints';
import {REASONS, RefusalBody} from '@boxing-club/contract/refusals';
import {DoorReason, DoorRefusal} from '@boxing-club/contract/subjects/door';
import {AxiosError, CanceledError} from 'axios';
import {httpClient} from '../src/services/api';

class Raw {
  constructor(
    readonly status,
    readonly data,
  ) {}
}

export const refuse = (reason, details = {}) =>
  new Raw(REASONS[reason][0], {
    reason,
    message: REASONS[reason][1],
    ...details,
  });

/** What a proxy answers for a server that is down. */
export const bareError = status => new Raw(status, '<html>Bad gateway</html>');

/** A reply that never comes, so that the client's own timeout ends the call. */
export const SILENCE = Symbol('silence');

/** The server gets the call, and the connection drops before its reply. */
export const CUT = Symbol('cut');

/** What a Wi-Fi that wants a login answers to everything. */
export const LOGIN_PAGE = new Raw(200, '<html>Sign in to Wi-Fi</html>');

const TABLE = {...ENDPOINTS, ...DEMO_ENDPOINTS};

export const server = {
  /** By endpoint: a reply, or a function of the request that gives one. */
  answers: {},
  calls: [],
  breaches: [],
  reachable: true,
  clockAhead: 0,
  sent: endpoint => server.calls.filter(call => call.endpoint === endpoint),
  reset(answers) {
    Object.assign(server, {
      answers,
      calls: [],
      breaches: [],
      reachable: true,
      clockAhead: 0,
    });
  },
};

/** Like the real one, it changes when a test changes what the server would say. */
export const pulseOfAnswers = () => ({
  own: JSON.stringify(server.answers),
  seats: '',
});

function held(schema, value, what) {
  const result = schema.safeParse(value);
  if (!result.success) {
    server.breaches.push(`${what}: ${result.error.message}`);
  }
  return result.data;
}

function route(method, url) {
  for (const endpoint of Object.keys(TABLE)) {
    const match = new RegExp(
      `^${endpoint.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    ).exec(`${method.toUpperCase()} ${url}`);
    if (match) {
      return {endpoint, ...match.groups};
    }
  }
  throw new Error(`${method} ${url} is not in the contract`);
}

async function answer(config) {
  const call = {
    ...route(config.method, config.url),
    token: config.headers.Authorization,
    signal: config.signal,
  };
  const {body, query, reply} = TABLE[call.endpoint];
  call.body = body && held(body, JSON.parse(config.data), call.endpoint);
  call.query = query && held(query, config.params, call.endpoint);
  server.calls.push(call);

  const planned = server.answers[call.endpoint];
  const result = typeof planned === 'function' ? await planned(call) : planned;
  if (result === SILENCE) {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, config.timeout);
      config.signal?.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
    });
    throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
  }
  if (result === CUT) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  if (!(result instanceof Raw)) {
    return new Raw(200, held(reply, result, `reply to ${call.endpoint}`));
  }
  if (result.data.reason) {
    const atDoor =
      call.endpoint.startsWith('POST /checkins') &&
      DoorReason.options.includes(result.data.reason);
    held(
      atDoor ? DoorRefusal : RefusalBody,
      result.data,
      `refusal of ${call.endpoint}`,
    );
  }
  return result;
}

httpClient.defaults.adapter = async config => {
  if (!server.reachable) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
  const {status, data} = await answer(config);
  return {
    status,
    data,
    config,
    statusText: '',
    headers:
      typeof data === 'string'
        ? {}
        : {[CLOCK_HEADER]: String(Date.now() + server.clockAhead)},
  };
};
