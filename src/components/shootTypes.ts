import Drone from 'lucide-react-native/icons/drone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type { ShootType } from '../api/generated';
import type { GradientName } from '../theme';
import type { IconComponent } from './ui';

interface ShootTypeOption {
  value: ShootType;
  label: string;
  description: string;
  icon: IconComponent;
  gradient: GradientName;
}

export const SHOOT_TYPE_OPTIONS: Record<ShootType, ShootTypeOption> = {
  portrait: {
    value: 'portrait',
    label: 'Portrait',
    description: 'Soft light, little wind',
    icon: UserRound,
    gradient: 'rose',
  },
  landscape: {
    value: 'landscape',
    label: 'Landscape',
    description: 'Colour and drama',
    icon: Mountain,
    gradient: 'sunset',
  },
  product: {
    value: 'product',
    label: 'Product',
    description: 'Even light, no rain',
    icon: Package,
    gradient: 'slate',
  },
  astro: {
    value: 'astro',
    label: 'Astro',
    description: 'Dark, clear skies',
    icon: MoonStar,
    gradient: 'indigo',
  },
  drone: {
    value: 'drone',
    label: 'Drone',
    description: 'Calm and dry',
    icon: Drone,
    gradient: 'azure',
  },
  video: {
    value: 'video',
    label: 'Video',
    description: 'Steady conditions',
    icon: Video,
    gradient: 'jade',
  },
};
