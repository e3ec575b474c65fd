import type { ReactNode } from 'react';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import {
  Attribution,
  ErrorState,
  ListSkeleton,
  OfflineState,
  RefreshControl,
} from '../../../components/ui';
import { useSubmission } from '../../../hooks/useSubmission';
import type { SkyName } from '../../../theme';
import type { LoadedForecast, PlaceForecast } from '../types';
import { Body, HeaderFrame, OverscrollFill, Page, styles } from './ForecastPage.styles';
import { FreshnessBanner } from './FreshnessBanner';

/** The scroll offset at which the cover behind the status bar is opaque. */
const COVER_FADE_DISTANCE = 16;

interface ForecastPageProps {
  state: PlaceForecast;
  sky: SkyName;
  header: ReactNode;
  /** Shown above the content in every state. */
  banner?: ReactNode;
  /** The safe-area insets that the page extends under. */
  topInset?: number;
  bottomInset?: number;
  children: (forecast: LoadedForecast) => ReactNode;
}

/** A sky header that scrolls with the forecast, or with its loading, offline or error state. */
export function ForecastPage({
  state,
  sky,
  header,
  banner,
  topInset = 0,
  bottomInset = 0,
  children,
}: ForecastPageProps) {
  const { forecast, isOnline, errorMessage, onRefresh } = state;
  const { colors, skies } = useTheme();
  const { isPending: isRefreshing, submit: refreshForecast } = useSubmission(() => onRefresh());

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const coverStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, scrollOffset.get() / COVER_FADE_DISTANCE)),
  }));

  function renderContent() {
    if (forecast) {
      return (
        <>
          <FreshnessBanner state={state} isRefreshing={isRefreshing} onRetry={refreshForecast} />
          {children(forecast)}
          <Attribution sources={forecast.attributions} />
        </>
      );
    }
    if (!isOnline) {
      return (
        <OfflineState
          message="Connect once to load this forecast. The sun times above need no connection."
          onRetry={refreshForecast}
        />
      );
    }
    if (errorMessage && !isRefreshing) {
      return (
        <ErrorState title="No forecast yet" message={errorMessage} onRetry={refreshForecast} />
      );
    }
    return <ListSkeleton label="Loading the forecast" rowCount={6} />;
  }

  return (
    <Page>
      <Animated.ScrollView
        contentContainerStyle={styles.scrollContent}
        onScroll={handleScroll}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshForecast}
            tintColor={colors.onSky}
            progressViewOffset={topInset}
            style={styles.refreshControl}
          />
        }
      >
        <OverscrollFill $sky={sky} />
        <HeaderFrame>{header}</HeaderFrame>
        <Body $bottomInset={bottomInset}>
          {banner}
          {renderContent()}
        </Body>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarCover,
          { height: topInset, backgroundColor: skies[sky][0] },
          coverStyle,
        ]}
      />
    </Page>
  );
}
