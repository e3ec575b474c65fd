import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { Factor } from '../domain/scoring';
import type { IconComponent } from './ui';

export const FACTOR_ICONS: Record<Factor, IconComponent> = {
  light: Sunset,
  cloud: Cloud,
  rain: CloudRain,
  wind: Wind,
  temp: Thermometer,
};
