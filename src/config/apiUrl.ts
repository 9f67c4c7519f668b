import { z } from 'zod';

const releaseUrlSchema = z.url({ protocol: /^https$/, hostname: z.regexes.domain });

/** Returns the API's base URL without a trailing slash. A release accepts only HTTPS on a domain name. */
export function parseReleaseApiUrl(value: string | undefined): string {
  const result = releaseUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL with a domain name, received ${JSON.stringify(value)}`);
  }
  return result.data.replace(/\/+$/, '');
}
