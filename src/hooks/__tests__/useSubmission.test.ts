import { act, renderHook } from '@testing-library/react-native';
import { useSubmission } from '../useSubmission';

test('two submissions before a render send one request', async () => {
  const sendValues = jest.fn(async () => {});
  const { result } = renderHook(() => useSubmission(sendValues));

  await act(() => Promise.all([result.current.submit(), result.current.submit()]));

  expect(sendValues).toHaveBeenCalledTimes(1);
});

test('a successful retry clears the failure', async () => {
  const sendValues = jest.fn(async () => {}).mockRejectedValueOnce(new Error('first attempt'));
  const { result } = renderHook(() => useSubmission(sendValues));
  await act(() => result.current.submit());
  expect(result.current.failure).toBeDefined();

  await act(() => result.current.submit());

  expect(result.current.failure).toBeUndefined();
});
