import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { mockBackButton } from '@test/backButton';
import { createInMemoryServer } from '@test/server';

const EMAIL = 'maya@example.com';

async function requestCode(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Email me a code');
}

async function signIn(server: ReturnType<typeof createInMemoryServer>) {
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), server.getSignInCode(EMAIL));
}

async function completeWelcome(displayName: string) {
  fireEvent.changeText(await screen.findByLabelText('Display name'), displayName);
  fireEvent.press(screen.getByText('Padel'));
  await pressButton('Continue');
}

test('a first sign-in asks for a name and sports, then opens Home', async () => {
  const server = createInMemoryServer();
  await renderApp({ server });

  await signIn(server);
  await completeWelcome('Zoë O’Neil');

  expect(await screen.findByText(/, Zoë$/)).toBeOnTheScreen();
});

test('Android’s back button returns from the code to the address', async () => {
  const backButton = mockBackButton();
  await renderApp({ server: createInMemoryServer() });
  await requestCode();
  await screen.findByLabelText('Six-digit code');

  backButton.press();

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a one-character name is refused beside the field', async () => {
  const server = createInMemoryServer();
  await renderApp({ server });

  await signIn(server);
  await completeWelcome(' Z ');

  expect(await screen.findByText('Use 2 to 30 characters')).toBeOnTheScreen();
});

test('opting in to email stores the sign-in address', async () => {
  const server = createInMemoryServer();
  await renderApp({ server });
  await signIn(server);

  fireEvent.press(await screen.findByText('Email me when I’m needed'));
  await completeWelcome('Maya');

  await waitFor(() =>
    expect(server.requests.find(({ method }) => method === 'PATCH')?.body).toMatchObject({ contactEmail: EMAIL }),
  );
});

test('a padded address and a code pasted with a space sign in', async () => {
  const server = createInMemoryServer();
  server.addUser({ displayName: 'Maya Okafor', email: EMAIL });
  await renderApp({ server });

  await requestCode(' Maya@Example.COM ');
  const codeInput = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeInput, server.getSignInCode(EMAIL)?.replace(/^.../, '$& '));

  expect(await screen.findByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test('a malformed address sends no request', async () => {
  const server = createInMemoryServer();
  await renderApp({ server });

  await requestCode('maya');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a wrong code shows the reason', async () => {
  const server = createInMemoryServer();
  await renderApp({ server });
  await requestCode();

  const codeInput = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeInput, server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('with no connection the typed address is kept', async () => {
  const server = createInMemoryServer();
  server.network.isOffline = true;
  await renderApp({ server });

  await requestCode();

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a link that opened the app is followed after sign-in', async () => {
  const server = createInMemoryServer();
  server.addUser({ displayName: 'Maya Okafor', email: EMAIL });
  await renderApp({ server, url: '/matches/new' });

  await signIn(server);

  expect(await screen.findByRole('button', { name: 'Start scoring' })).toBeOnTheScreen();
});

test('a link that arrives on the sign-in screen is followed after sign-in', async () => {
  const server = createInMemoryServer();
  server.addUser({ displayName: 'Maya Okafor', email: EMAIL });
  await renderApp({ server });
  await screen.findByLabelText('Email address');

  act(() => router.navigate('/matches/new'));
  await signIn(server);

  expect(await screen.findByRole('button', { name: 'Start scoring' })).toBeOnTheScreen();
});
