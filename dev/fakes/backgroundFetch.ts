import type { BackgroundFetch } from '../../src/services/backgroundFetch';
import { defineAction } from '../controls';

export const fakeBackgroundFetch: BackgroundFetch = {
  registerTask: task => defineAction('Run a background fetch', task),
};
