/** Set E2E_APP_URL to test an app and an API that are already running, such as those of `npm run dev`. */
export const IS_USING_RUNNING_SERVERS = process.env.E2E_APP_URL !== undefined;

export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8181';
export const API_PORT = IS_USING_RUNNING_SERVERS ? (process.env.PORT ?? '8000') : '8180';
export const API_URL = `http://${new URL(APP_URL).hostname}:${API_PORT}`;
