import { isAxiosError } from 'axios';
import i18next from 'i18next';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});

/** A failed API call. `status` is null when no reply arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Converts an axios failure to an ApiError. Any other value is returned unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError(null, 'network_error', error.message);
  const { status, data } = error.response;
  // A proxy or a captive portal can answer with a body that is not the API's.
  const body = errorBodySchema.safeParse(data).data ?? { code: 'server_error', message: error.message };
  return new ApiError(status, body.code, body.message, body.fields);
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True when the same request may succeed later: no reply, 429 or 5xx. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 429 || error.status >= 500);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the user-facing text for `code`, or a general text for a code that this release lacks. */
export function getErrorCodeMessage(code: string): string {
  return i18next.t(code, { ns: 'errors', defaultValue: i18next.t('unknown', { ns: 'errors' }) });
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown');
}
