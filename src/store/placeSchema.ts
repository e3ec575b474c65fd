import { z } from 'zod';

/** A place within a persisted state. */
export const placeSchema = z.object({
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timezone: z.string(),
});
