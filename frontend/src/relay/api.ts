import type { Publication } from '@plural/protocol/wire';
import { base64 } from '@scure/base';
import axios, { type AxiosAdapter } from 'axios';
import type { Identity } from './identity';

export const TIMEOUT_MS = 10_000;

export type Outcome =
  | { is: 'done'; body: unknown }
  /** No answer, 5xx or 429: worth trying again. */
  | { is: 'unreachable'; retryAfterMs: number }
  | { is: 'refused'; status: number };

export type ApiOptions = {
  signal?: AbortSignal;
  /** Replaces the network, for the stand-in. */
  adapter?: AxiosAdapter;
};

export type RelayApi = Record<'register' | 'leave', () => Promise<Outcome>> & {
  publish(publication: Publication): Promise<Outcome>;
  read(friendCode: string): Promise<Outcome>;
};

/** The relay's four calls, as one identity. They never reject. */
export function relayApi(
  { address, code, keyPublic, token }: Identity,
  options: ApiOptions,
): RelayApi {
  const http = axios.create({
    ...options,
    baseURL: `${address}/relay`,
    timeout: TIMEOUT_MS,
    headers: { Authorization: `Bearer ${base64.encode(token)}` },
    withCredentials: false,
    validateStatus: null,
  });

  async function call(
    method: string,
    url: string,
    data?: object,
  ): Promise<Outcome> {
    const response = await http
      .request({ method, url, data })
      .catch(() => undefined);
    const status = response?.status ?? 0;
    // Only the exact status counts, so that a captive portal's page acknowledges nothing.
    if (status === (method === 'GET' ? 200 : 204))
      return { is: 'done', body: response?.data };
    if (status >= 400 && status < 500 && status !== 408 && status !== 429)
      return { is: 'refused', status };
    return {
      is: 'unreachable',
      retryAfterMs: Number(response?.headers['retry-after']) * 1000 || 0,
    };
  }

  return {
    register: () =>
      call('POST', '/register', { code, keyPublic: base64.encode(keyPublic) }),
    publish: (publication) => call('PUT', `/status/${code}`, publication),
    read: (friendCode) => call('GET', `/status/${friendCode}`),
    async leave() {
      const outcome = await call('DELETE', `/${code}`);
      // The relay does not know us, so there is nothing to delete.
      return isRefusal(outcome, 401)
        ? { is: 'done', body: undefined }
        : outcome;
    },
  };
}

export const isRefusal = (outcome: Outcome, status: number): boolean =>
  outcome.is === 'refused' && outcome.status === status;
