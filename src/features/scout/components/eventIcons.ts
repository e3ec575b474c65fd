import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { IconComponent } from '../../../components/ui';
import type { UpcomingEvent } from '../../../domain/scout';

export const EVENT_ICONS: Record<UpcomingEvent['type'], IconComponent> = {
  sunrise: Sunrise,
  sunset: Sunset,
  golden: Sun,
  blue: Haze,
  moonrise: MoonStar,
  moonset: Moon,
};
