import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Me } from '@/api/generated';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const SIGN_IN_TITLE = 'Sign in or join for free';

type Options = { url?: string; profile?: Partial<Me>; hasUnsyncedMatch?: boolean };

async function openSettings({ url = '/settings', profile, hasUnsyncedMatch }: Options = {}) {
  const server = createInMemoryServer();
  const user = server.addUser(profile);
  server.addRoute('POST', '/matches/sync', () => buildErrorReply(503, 'service_unavailable'));
  server.addRoute('DELETE', '/me', () => {
    server.endSessions(user);
    return { status: 204 };
  });
  if (hasUnsyncedMatch) await storeUnsyncedResult(user, server.addUser());
  const app = await renderApp({ server, user, url });
  await screen.findByText('Export my matches');
  return { server, user, app };
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('profile', () => {
  test('a new name is saved and shown', async () => {
    const { server, user } = await openSettings();
    await pressButton(/Maya Okafor/);

    fireEvent.changeText(await screen.findByLabelText('Display name'), ' Zoë O’Neil ');
    await pressButton('Save');

    expect(server.getUser(user.id).displayName).toBe('Zoë O’Neil');
    expect(screen.getByText('Zoë O’Neil', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a refused photo is explained', async () => {
    const { server } = await openSettings();
    server.addRoute('PUT', '/me/photo', () => buildErrorReply(413, 'image_too_large'));
    const assets = [{ uri: 'file:///photo.jpg', width: 8, height: 8 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    jest.spyOn(axios, 'get').mockResolvedValueOnce({ data: new Blob(['image']) });
    await pressButton(/Maya Okafor/);

    await pressButton('Add a photo');

    expect(screen.getByText(/That picture is too large/)).toBeOnTheScreen();
  });

  test('cancelling the picker uploads nothing', async () => {
    const { server } = await openSettings();
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await pressButton(/Maya Okafor/);

    await pressButton('Add a photo');

    expect(server.requests.filter(({ path }) => path === '/me/photo')).toEqual([]);
  });

  test('the time zone follows the phone', async () => {
    const { server, user } = await openSettings({ profile: { timeZone: 'Asia/Tokyo' } });
    await advanceTime(100);

    expect(server.getUser(user.id).timeZone).toBe('Europe/London');
  });
});

test('the export is shared as a UTF-8 CSV file', async () => {
  const { server, app } = await openSettings();
  server.addRoute('GET', '/me/matches.csv', () => ({ body: '李雷' }));

  await pressButton(/Export my matches/);

  expect(app.services.sharing.shareFile).toHaveBeenCalledWith({
    name: 'rallybook-matches.csv',
    mimeType: 'text/csv',
    content: expect.stringMatching(/^\uFEFF.*李雷/),
  });
});

describe('sign out', () => {
  test('revokes the session', async () => {
    const { server, user } = await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(server.requests).toContainEqual(expect.objectContaining({ path: '/auth/sign-out', token: user.token }));
    expect(screen.getByText(SIGN_IN_TITLE)).toBeVisible();
  });

  test('works offline', async () => {
    const { server, app } = await openSettings();
    server.network.isOffline = true;

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByText(SIGN_IN_TITLE)).toBeVisible();
    expect(await app.services.tokenStorage.readToken()).toBeNull();
  });

  test('warns of an unsynced match and keeps it', async () => {
    const { user } = await openSettings({ hasUnsyncedMatch: true });

    await pressButton('Sign out');
    expect(screen.getByText('1 match hasn’t synced')).toBeOnTheScreen();
    await pressButton('Sign out');

    expect(await readStorage()).toContain(`match/${user.id}`);
  });

  test('the next user starts on Home', async () => {
    const { server } = await openSettings();
    const tom = server.addUser({ displayName: 'Tom Hartley' });
    await pressButton('Sign out');
    await pressButton('Sign out');

    fireEvent.changeText(screen.getByLabelText('Email address'), tom.email);
    await pressButton('Email me a code');
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), server.getSignInCode(tom.email));

    expect(await screen.findByRole('heading', { name: /Tom/ })).toBeVisible();
  });
});

describe('account deletion', () => {
  const url = '/settings/delete-account';

  test('leaves nothing of the account on the phone', async () => {
    const { user } = await openSettings({ url, hasUnsyncedMatch: true });
    await advanceTime(2000);
    expect(screen.getByText(/Cancel it in the App Store or Google Play/)).toBeVisible();

    await pressButton('Delete my account');
    await pressButton('Delete');
    await advanceTime(2000);

    expect(screen.getByText(SIGN_IN_TITLE)).toBeVisible();
    expect(await readStorage()).not.toContain(user.id);
  });

  test('a failure is shown and keeps the session and its data', async () => {
    const { server, user } = await openSettings({ url, hasUnsyncedMatch: true });
    server.addRoute('DELETE', '/me', () => buildErrorReply(503, 'service_unavailable'));

    await pressButton('Delete my account');
    await pressButton('Delete');

    expect(screen.getByText('Rallybook is having trouble. Please try again shortly.')).toBeOnTheScreen();
    expect(await readStorage()).toContain(`match/${user.id}`);
  });
});
