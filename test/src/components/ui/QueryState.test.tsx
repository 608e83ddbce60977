import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/utils/api-error';

import { createFakeAdapters } from '../../../../dev/fakes';
import { renderWithProviders } from '../../../../dev/testing/render';
import { QueryState, Text } from '@/components/ui/index';

const serverError = new ApiError('internal_error', 'technical detail', { status: 500 });
const connectionError = new ApiError('no_connection', 'Network Error');

function renderQueryState(query) {
  return renderWithProviders(
    <QueryState query={query} isEmpty={(items) => items.length === 0} empty={<Text>No items</Text>}>
      {(items) => <Text>{items.join()}</Text>}
    </QueryState>,
    createFakeAdapters(),
  );
}

it('shows a skeleton before the first result', async () => {
  await renderQueryState({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows the empty state for an empty result', async () => {
  await renderQueryState({ data: [] });

  expect(screen.getByText('No items')).toBeOnTheScreen();
});

it('shows the error instead of a cached empty result', async () => {
  await renderQueryState({ data: [], error: serverError });

  expect(screen.getByText('We could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('No items')).toBeNull();
});

it('shows the offline state when the request got no response', async () => {
  await renderQueryState({ error: connectionError });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('keeps cached data under a banner when a refresh fails', async () => {
  await renderQueryState({ data: ['Mishi'], error: connectionError });

  expect(screen.getByText('Mishi')).toBeOnTheScreen();
  expect(screen.getByText(/Showing what was loaded earlier/)).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: serverError, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
