import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { listStories } from '../listStories';

const sourceDirectory = path.join(__dirname, '../../../src');
const stories = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.stories.tsx'))
  .flatMap(file => listStories(require(path.join(sourceDirectory, file))));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each(['light', 'dark'] as const)('in the %s theme', themeName => {
  test.each(stories)('$id renders without errors', async ({ Component }) => {
    const consoleError = jest.spyOn(console, 'error');

    renderWithProviders(<Component />, { themeName });
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.toJSON()).not.toBeNull();
    expect(consoleError).not.toHaveBeenCalled();
  });
});
