import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ThemeName } from '../api/generated';
import { deviceStorage } from './storage';

interface ThemeState {
  themeName: ThemeName;
}

/** The chosen theme. It is stored on the phone so that it can be changed offline. */
export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ themeName: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => deviceStorage),
  }),
);
