import { renderHook } from '@testing-library/react-native';
import { PROOF_RETRY_DELAY_MS, useUnsentProof } from '@/hooks/help-proof/useUnsentProof';
import { ApiError } from '@/utils/api-error';

jest.mock('@/hooks/useDiscardGuard');

const createError = (status) => Object.assign(new ApiError('unknown', 'Failed'), { status });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['a proof that got no response', 1, { isVerified: true, error: createError(null) }],
  ['a proof that got 503', 1, { isVerified: true, error: createError(503) }],
  ['a proof that got 404', 0, { isVerified: true, error: createError(404) }],
  ['a proof whose request is pending', 0, { isVerified: true, error: null }],
  ['a confirmation request', 0, { isVerified: false, error: createError(null) }],
])('after the delay, resends %s %d times', (_name, expectedCount, state) => {
  const sendClaim = jest.fn();
  renderHook(() => useUnsentProof(state, sendClaim));

  jest.advanceTimersByTime(PROOF_RETRY_DELAY_MS);

  expect(sendClaim).toHaveBeenCalledTimes(expectedCount);
});
