import { isAxiosError } from 'axios';

import { convertAxiosError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type ClientOptions = { baseUrl: string; getToken(): string | null; onUnauthorized(): void };

/** Points the generated client at the API. Every failed call then rejects with an ApiError. */
export function configureClient({ baseUrl, getToken, onUnauthorized }: ClientOptions): void {
  client.setConfig({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, auth: () => getToken() ?? undefined });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for an earlier session must not end the current one.
    const isCurrentSessionRejected =
      isAxiosError(error) && error.status === 401 && error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (isCurrentSessionRejected) onUnauthorized();
    throw convertAxiosError(error);
  });
}
