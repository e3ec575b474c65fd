import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fakeServices } from '../../dev/fakes';
import { FORECAST_PLACE } from '../../dev/fixtures/forecast';
import { useCalendarSyncStore } from '../features/calendar';
import { useEditQueueStore } from '../features/shoots';
import { startApp } from '../startApp';
import { deviceStorage } from '../store/storage';
import { useSelectedPlaceStore } from '../store/useSelectedPlaceStore';
import { useThemeStore } from '../store/useThemeStore';

const getItem = jest.spyOn(deviceStorage, 'getItem');

function writeStoredState(storageKey: string, state: unknown) {
  return deviceStorage.setItem(storageKey, JSON.stringify({ state, version: 0 }));
}

function listDeclaredStorageKeys() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .flatMap(source => [...source.matchAll(/createPersistedStore(?:<\w+>)?\(\s*'(\w+)'/g)])
    .map(([, storageKey]) => storageKey);
}

beforeAll(async () => {
  await writeStoredState('selectedPlace', { place: FORECAST_PLACE });
  await writeStoredState('theme', { themeName: 'sepia' });
  await writeStoredState('calendarSync', { user: { calendarIds: null } });
  await deviceStorage.setItem('shootEditQueues', '{"state":');
  await startApp(fakeServices);
});

test('reads every persisted store that the source declares', () => {
  expect(getItem.mock.calls.flat().sort()).toEqual(listDeclaredStorageKeys().sort());
});

test('restores a valid state before it resolves', () => {
  expect(useSelectedPlaceStore.getState()).toEqual({ place: FORECAST_PLACE });
});

test.each([
  ['an unknown value', useThemeStore],
  ['a state of the wrong shape', useCalendarSyncStore],
  ['truncated JSON', useEditQueueStore],
])('keeps the initial state in place of %s', (_name, store) => {
  expect(store.getState()).toEqual(store.getInitialState());
});
