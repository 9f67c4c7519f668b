import { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { buildErrorReply, type HttpReply, type HttpRequest } from './router';

/** `delay` times the request out and holds it until `deliverDelayedRequests`, which is how requests get reordered. */
export type NetworkFault = 'dropRequest' | 'dropReply' | 'repeat' | 'delay';

type Network = {
  isOffline: boolean;
  /** While set, every request is answered with this status and reaches no route. */
  failureStatus: number | null;
  /** Applies the fault to the next request that has none, or to the next one for `path`. */
  queueFault(fault: NetworkFault, path?: string): void;
  clearFaults(): void;
  /** Delivers the held requests, newest first. */
  deliverDelayedRequests(): void;
};

function parseRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const url = new URL(config.url ?? '', config.baseURL || 'https://api.rallybook.test');
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' && config.data !== '' ? JSON.parse(config.data) : undefined,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

export function createNetwork(handleRequest: (request: HttpRequest) => HttpReply) {
  const requests: HttpRequest[] = [];
  const delayedRequests: HttpRequest[] = [];
  let faults: { fault: NetworkFault; path?: string }[] = [];

  const network: Network = {
    isOffline: false,
    failureStatus: null,
    queueFault: (fault, path) => void faults.push({ fault, path }),
    clearFaults: () => void (faults = []),
    deliverDelayedRequests: () => delayedRequests.splice(0).reverse().forEach(handleRequest),
  };

  function takeFault(request: HttpRequest): NetworkFault | undefined {
    const index = faults.findIndex(({ path }) => path === undefined || path === request.path);
    return index === -1 ? undefined : faults.splice(index, 1)[0]?.fault;
  }

  /** Returns null when no reply reaches the client. */
  function transmitRequest(request: HttpRequest): HttpReply | null {
    if (network.isOffline) return null;
    if (network.failureStatus !== null) return buildErrorReply(network.failureStatus, 'server_error');
    const fault = takeFault(request);
    if (fault === 'delay') delayedRequests.push(request);
    if (fault === 'delay' || fault === 'dropRequest') return null;
    if (fault === 'repeat') handleRequest(request);
    const reply = handleRequest(request);
    return fault === 'dropReply' ? null : reply;
  }

  const adapter: AxiosAdapter = async (config) => {
    if (config.signal?.aborted) throw new CanceledError();
    const request = parseRequest(config);
    requests.push(request);
    const reply = transmitRequest(request);
    if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status = 200, body } = reply;
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) ?? '' };
    if (status < 400) return response;
    throw new AxiosError(`Request failed with status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return { adapter, network, requests };
}
