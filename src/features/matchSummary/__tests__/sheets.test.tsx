import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

import { createOpponents } from './summaryHelpers';

const REASON_LABEL = 'What’s wrong? (optional)';

async function typeDisputeReason(reason: string) {
  const { server, tom, result } = createOpponents();
  const id = server.addMatch({ ...result, status: 'awaitingConfirm' });
  await renderApp({ server, user: tom, url: `/matches/${id}` });
  await pressButton('Dispute');
  fireEvent.changeText(screen.getByLabelText(REASON_LABEL), reason);
}

test('a discarded dispute reason is gone when the sheet reopens', async () => {
  await typeDisputeReason('It was 6–4');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('Dispute');

  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('');
});

test('a sheet leaves with its screen when a link opens another, and returns with its input', async () => {
  await typeDisputeReason('It was 6–4');

  act(() => router.push('/settings'));
  await advanceTime(100);
  expect(screen.queryByLabelText(REASON_LABEL, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

  act(() => router.back());
  expect(await screen.findByLabelText(REASON_LABEL)).toHaveDisplayValue('It was 6–4');
});

test('the shared image ignores the user’s text size', async () => {
  const { server, maya, result } = createOpponents();
  const id = server.addMatch({ ...result, status: 'confirmed' });
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  await pressButton('Share this result');

  expect(screen.getByText('Maya Okafor won')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Share image')).toHaveProp('allowFontScaling', true);
});
