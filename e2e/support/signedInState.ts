/** The browser storage of a device on which `account` is signed in to the app at `origin`. */
export function getSignedInState(account: { id: string; token: string }, origin: string) {
  const localStorage = [
    { name: 'session.accountId', value: account.id },
    { name: 'sessionToken', value: account.token },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
