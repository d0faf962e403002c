import type {
  Endpoint,
  ParamsOf,
  ReplyOf,
  SentOf,
} from '@boxing-club/contract/endpoints';

export interface Sent<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: SentOf<E, 'query'>;
  body?: SentOf<E, 'body'> | FormData;
  headers?: Record<string, string>;
}

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  body: any;
}

/** Someone calling the API over HTTP. */
export interface Client {
  /** The reply of a call that must succeed. */
  call<E extends Endpoint>(endpoint: E, sent?: Sent<E>): Promise<ReplyOf<E>>;
  /** The answer, whatever it is. */
  attempt<E extends Endpoint>(endpoint: E, sent?: Sent<E>): Promise<Answer>;
  /** Any path, such as a poster's or a photo's. */
  fetch(path: string, request?: RequestInit): Promise<Answer>;
}

export function clientOf(origin: () => string, token?: string): Client {
  const client: Client = {
    async fetch(path, request = {}) {
      const reply = await fetch(origin() + path, {
        redirect: 'manual',
        ...request,
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...request.headers,
        },
      });
      const isJson = reply.headers.get('content-type')?.includes('json');
      const body = isJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer());
      return {status: reply.status, headers: reply.headers, body};
    },

    attempt(endpoint, {params, query, body, headers} = {}) {
      const [method, pattern = ''] = endpoint.split(' ');
      const path = pattern.replace(
        /:(\w+)/g,
        (_, name) => (params as Record<string, string>)[name]!,
      );
      const search = query
        ? `?${new URLSearchParams(query as Record<string, string>)}`
        : '';
      const isJson = body !== undefined && !(body instanceof FormData);
      return client.fetch(path + search, {
        method,
        headers: {
          ...(isJson && {'content-type': 'application/json'}),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      });
    },

    async call(endpoint, sent) {
      const {status, body} = await client.attempt(endpoint, sent);
      if (status !== 200) {
        throw new Error(
          `${endpoint} answered ${status} ${JSON.stringify(body)}`,
        );
      }
      return body;
    },
  };
  return client;
}

/** The `:id` of a path. */
export const about = ({id}: {id: string}) => ({params: {id}});

export function photoForm(file: Buffer, field = 'photo'): FormData {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(file)]), 'photo.jpg');
  return form;
}
