import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Image } from 'react-native';
import type { RadarFrame } from '../../../api/generated';
import { formatTileUrl, type Tile } from '../../../domain/map';
import { MINUTE_MS } from '../../../domain/time';

/** Preloading starts once the visible tiles have stayed the same for this long. */
const PRELOAD_DELAY_MS = 300;

function buildTilesQuery({ tileUrl }: RadarFrame, tiles: Tile[]) {
  return queryOptions({
    queryKey: ['radarTiles', tileUrl, tiles],
    queryFn: () => Promise.all(tiles.map(tile => Image.prefetch(formatTileUrl(tileUrl, tile)))),
    enabled: tiles.length > 0,
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
    meta: { persist: false },
  });
}

/**
 * Loads `tiles` of `currentFrame`, then of each upcoming frame in turn. The result tells a dry frame
 * from one that has not loaded, which look the same on the map.
 */
export function useFrameTiles(
  currentFrame: RadarFrame,
  upcomingFrames: RadarFrame[],
  tiles: Tile[],
) {
  const queryClient = useQueryClient();
  const { isLoading, isError, errorUpdateCount, refetch } = useQuery(
    buildTilesQuery(currentFrame, tiles),
  );

  const preloadFrames = useEffectEvent(async (signal: AbortSignal) => {
    for (const frame of upcomingFrames) {
      if (!signal.aborted) {
        await queryClient.prefetchQuery(buildTilesQuery(frame, tiles));
      }
    }
  });

  // The key changes with the visible tiles and with a refresh, but not during playback.
  const tileUrls = [currentFrame, ...upcomingFrames].map(frame => frame.tileUrl).sort();
  const preloadKey = JSON.stringify([tiles, tileUrls]);
  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => preloadFrames(controller.signal), PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [preloadKey]);

  return { isLoading, isError, isRetrying: isLoading && errorUpdateCount > 0, refetch };
}
