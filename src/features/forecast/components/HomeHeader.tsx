import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import {
  Column,
  GradientFill,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useIsStacked,
} from '../../../components/ui';
import { getLightPhaseAt } from '../../../domain/astronomy';
import { getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SkyName } from '../../../theme';
import type { PlaceForecast } from '../types';
import { getHomeHeadline } from '../utils/dayText';
import { describeCurrentHour } from '../utils/hourText';
import { getGoldenHourHeadline } from '../utils/lightText';
import { ForecastCaption } from './ForecastCaption';
import { HeaderSky } from './ForecastPage.styles';
import { Hero } from './Hero';
import { LightSummary } from './LightSummary';

/** The place name shares its line with two buttons. */
const MAX_PLACE_FONT_SCALE = 1.3;

export interface HomeHeaderActions {
  onOpenPicker: () => void;
  onOpenAssistant: () => void;
  onOpenPreferences: () => void;
}

interface HomeHeaderProps extends HomeHeaderActions {
  state: PlaceForecast;
  sky: SkyName;
  /** Shows the place alone, without the score and the light. */
  compact: boolean;
}

function getRingCaption({ place, now, forecast, isOnline, errorMessage }: PlaceForecast): string {
  if (forecast) {
    return describeCurrentHour(forecast.scored.currentHour, getLightPhaseAt(place, now));
  }
  return isOnline && !errorMessage ? 'Loading' : 'No score';
}

export function HomeHeader({
  state,
  sky,
  compact,
  onOpenPicker,
  onOpenAssistant,
  onOpenPreferences,
}: HomeHeaderProps) {
  const { place, now, forecast, onPlan } = state;
  const { skies } = useTheme();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStacked();
  const { clock } = useFormatters(place.timezone);

  const placeBar = (
    <PlaceBar $topInset={insets.top}>
      <Row>
        <Row flex>
          <PlaceButton aria-label={`${place.name}, change location`} onPress={onOpenPicker}>
            <Text
              variant="title"
              color="onSky"
              numberOfLines={isStacked ? 2 : 1}
              maxFontSizeMultiplier={MAX_PLACE_FONT_SCALE}
            >
              {place.name}
            </Text>
            <Icon fixed icon={ChevronDown} color="onSky" />
          </PlaceButton>
        </Row>
        <IconButton
          icon={MessageCircle}
          label="Assistant"
          color="onSky"
          onPress={onOpenAssistant}
        />
        <IconButton
          icon={SlidersHorizontal}
          label="Preferences"
          color="onSky"
          onPress={onOpenPreferences}
        />
      </Row>
      <ForecastCaption state={state} />
    </PlaceBar>
  );

  if (compact) {
    return (
      <Column>
        <GradientFill colors={skies[sky].slice(0, 2)} />
        {placeBar}
      </Column>
    );
  }

  const headline =
    (forecast && getHomeHeadline(forecast.scored, now, clock)) ??
    getGoldenHourHeadline(place, now, clock);
  return (
    <>
      <HeaderSky sky={sky}>
        {placeBar}
        <Hero
          score={forecast?.scored.currentHour?.score ?? null}
          caption={getRingCaption(state)}
          muted={forecast?.isStale}
          headline={headline}
          onPlan={onPlan}
        />
      </HeaderSky>
      <LightSummary location={place} localDate={getLocalDate(now, place.timezone)} now={now} />
    </>
  );
}

const PlaceBar = styled.View<{ $topInset: number }>`
  padding: ${({ theme: { spacing }, $topInset }) => `${$topInset}px ${spacing.sm}px ${spacing.md}px 20px`};
`;

const PlaceButton = styled(Touchable)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;
