import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, isPaywallError } from '../../../api/errors';
import type { Place } from '../../../api/generated';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { usePaywall } from '../../../hooks/usePaywall';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { PRO_TOOLS, type ProToolName } from '../proTools';
import type { Tool, ToolState } from '../types';

interface ToolRequest<Data> {
  fetchData: (place: Place, signal: AbortSignal) => Promise<Data>;
  /** The age at which the data is requested again. */
  refreshIntervalMs: number;
}

/** Loads the data of a Pro tool for the selected place. A Free user's phone sends no request. */
export function useTool<Data>(
  name: ProToolName,
  { fetchData, refreshIntervalMs }: ToolRequest<Data>,
): Tool<Data> {
  const { title, maxAgeMs, requiresConnection, hasOwnPlace, hasGlobalData } = PRO_TOOLS[name];
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useNow();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const { openPaywall } = usePaywall();
  const selection = useSelectedPlace();
  const [ownPlace, setOwnPlace] = useState<Place>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const place = ownPlace ?? selection.place;
  const query = useQuery({
    queryKey: hasGlobalData ? ['tools', name] : ['tools', name, place?.lat, place?.lon],
    queryFn: place && isPro ? ({ signal }) => fetchData(place, signal) : skipToken,
    staleTime: refreshIntervalMs,
    refetchInterval: isFocused && refreshIntervalMs,
    meta: { persist: !requiresConnection },
  });

  function getState(): ToolState<Data> {
    const error = place ? query.error : selection.error;
    const isLocked = !isPro || isPaywallError(error);
    const isReplacingExpired = query.isFetching && !error && now - query.dataUpdatedAt > maxAgeMs;
    const data = isLocked || isReplacingExpired ? undefined : query.data;
    const loaded = place && data !== undefined && { place, data };

    if (!isOnline) {
      return loaded && !requiresConnection
        ? { status: 'loaded', ...loaded, refreshFailure: 'offline' }
        : { status: 'offline', place };
    }
    if (isLocked) {
      return { status: 'locked' };
    }
    if (loaded) {
      return { status: 'loaded', ...loaded, refreshFailure: query.error ? 'error' : undefined };
    }
    if (error) {
      return { status: 'error', place, message: getErrorMessage(error) };
    }
    return place || selection.isLoading ? { status: 'loading', place } : { status: 'noPlace' };
  }

  async function refreshData() {
    setIsRefreshing(true);
    await (place && isPro ? query.refetch() : selection.refetch());
    setIsRefreshing(false);
  }

  async function upgradePlan() {
    const hasUpgraded = await openPaywall(`${title} is part of Sunslate Pro.`);
    // A query that the server refused does not restart by itself.
    if (hasUpgraded && query.isError) {
      await query.refetch();
    }
  }

  return {
    name,
    state: getState(),
    isRefreshing,
    isPickerVisible,
    onBack: () => navigation.goBack(),
    onRefresh: refreshData,
    onUpgrade: upgradePlan,
    onOpenPicker: () => setIsPickerVisible(true),
    onClosePicker: () => setIsPickerVisible(false),
    onSelectPlace: hasOwnPlace ? selected => setOwnPlace(selected) : selection.selectPlace,
  };
}
