import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Wind from 'lucide-react-native/icons/wind';
import type { IconComponent } from '../../../components/ui';
import type { LightPhase } from '../../../domain/astronomy';
import {
  getHints,
  isRainLikely,
  isThunderstorm,
  type ScoredHour,
  type WeatherHour,
} from '../../../domain/scoring';
import type { ColorName, SkyName } from '../../../theme';

const PARTLY_CLOUDY_PERCENT = 25;
const OVERCAST_PERCENT = 85;
/** WMO codes of snowfall, snow grains and snow showers. */
const SNOW_CODES = [71, 73, 75, 77, 85, 86];

export function isSnowing(weather: WeatherHour): boolean {
  return SNOW_CODES.includes(weather.weatherCode ?? 0);
}

export function getSkyName(phase: LightPhase, weather?: WeatherHour): SkyName {
  const isSunUp = phase === 'day' || phase === 'golden';
  const isGrey = weather && (isRainLikely(weather) || (weather.cloud ?? 0) >= OVERCAST_PERCENT);
  return isSunUp && isGrey ? 'overcast' : phase;
}

export function getWeatherIcon(hour: ScoredHour): IconComponent {
  const { weather, phase, warnings } = hour;
  if (isThunderstorm(weather)) {
    return CloudLightning;
  }
  if (isRainLikely(weather)) {
    return isSnowing(weather) ? CloudSnow : CloudRain;
  }
  if (getHints(hour).some(hint => hint.kind === 'fog')) {
    return CloudFog;
  }
  if (warnings.includes('wind')) {
    return Wind;
  }
  if (weather.cloud === null) {
    return Minus;
  }
  if (weather.cloud >= OVERCAST_PERCENT) {
    return Cloud;
  }
  if (weather.cloud >= PARTLY_CLOUDY_PERCENT) {
    return phase === 'night' ? CloudMoon : CloudSun;
  }
  return phase === 'night' ? Moon : Sun;
}

/** A dry golden or blue hour shows its light; any other hour shows its weather. */
export function getHourIcon(hour: ScoredHour): { icon: IconComponent; color: ColorName } {
  const { phase, localHour, weather } = hour;
  if ((phase === 'golden' || phase === 'blue') && !isRainLikely(weather)) {
    return {
      icon: localHour < 12 ? Sunrise : Sunset,
      color: phase === 'golden' ? 'warning' : 'primary',
    };
  }
  return { icon: getWeatherIcon(hour), color: 'textMuted' };
}
