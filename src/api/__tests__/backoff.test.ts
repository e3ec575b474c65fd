import { getBackoffDelay } from '../backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [500, 1000, 2000, 15_000]],
  [1, [1000, 2000, 4000, 30_000]],
])('doubles up to the maximum when Math.random returns %i', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  const delays = [0, 1, 2, 5000].map(getBackoffDelay);

  expect(delays).toEqual(expectedDelays);
});
