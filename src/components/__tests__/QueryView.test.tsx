import '@/i18n';

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';

import type { QueryState } from '../QueryFallback';
import { QueryView } from '../QueryView';
import { Text } from '../Text';

const SERVER_ERROR = new ApiError(500, 'server_error', 'Internal Server Error');

async function renderQuery(state: Partial<QueryState<string[]>>) {
  const query: QueryState<string[]> = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...state,
  };
  await renderAsync(
    <QueryView query={query} isEmpty={(names) => names.length === 0} empty={<Text>No players</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>,
  );
}

test('shows a skeleton, not the empty state, while loading', async () => {
  await renderQuery({ fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No players')).toBeNull();
});

test('shows the empty state for empty data', async () => {
  await renderQuery({ data: [] });

  expect(screen.getByText('No players')).toBeOnTheScreen();
});

test('offers a retry after an error', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: SERVER_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('offers a way back, not a retry, for something that was deleted', async () => {
  await renderQuery({ error: new ApiError(404, 'not_found', 'Not Found') });

  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('shows the offline state after a network error', async () => {
  await renderQuery({ error: new ApiError(null, 'network_error', 'Network Error') });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('keeps cached data when a refetch fails', async () => {
  await renderQuery({ data: ['Maya'], error: SERVER_ERROR });

  expect(screen.getByText('Maya')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});
