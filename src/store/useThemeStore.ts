import { z } from 'zod';
import { ThemeName } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

const themeSchema = z.object({ themeName: z.enum(ThemeName) });

/** The chosen theme. It is stored on the phone so that it can be changed offline. */
export const useThemeStore = createPersistedStore('theme', themeSchema, { themeName: 'system' });
