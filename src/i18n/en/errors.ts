/** User-facing text for the API's error codes. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: 'No connection. Check your signal and try again.',
  server_error: 'Rallybook is having trouble. Please try again shortly.',
} as const;
