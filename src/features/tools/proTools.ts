import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Waves from 'lucide-react-native/icons/waves';
import type { IconComponent } from '../../components/ui';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

/** The route name of a Pro tool. */
export type ProToolName = 'Radar' | 'Tide' | 'Aurora' | 'SeasonalPlanner';

interface ProTool {
  title: string;
  icon: IconComponent;
  /** Shown to a Free user in place of the data. */
  description: string;
  /** Older cached data is hidden while new data loads. */
  maxAgeMs: number;
  /** The data expires too quickly to be shown from the cache while offline. */
  requiresConnection?: boolean;
  /** A place picked in this tool does not become the app's selected place. */
  hasOwnPlace?: boolean;
  /** The data is the same for every place, so all places share one cache entry. */
  hasGlobalData?: boolean;
}

export const PRO_TOOLS: Record<ProToolName, ProTool> = {
  Radar: {
    title: 'Radar',
    icon: Radar,
    description: 'Watch the last 2 hours of rain and see where it is heading next.',
    maxAgeMs: 15 * MINUTE_MS,
    requiresConnection: true,
  },
  Tide: {
    title: 'Tide',
    icon: Waves,
    description: 'See three days of highs and lows, and when they meet golden or blue hour.',
    maxAgeMs: DAY_MS,
  },
  Aurora: {
    title: 'Aurora',
    icon: Sparkles,
    description: 'Get one rating for tonight from solar activity, darkness, cloud and the moon.',
    maxAgeMs: DAY_MS,
    hasGlobalData: true,
  },
  SeasonalPlanner: {
    title: 'Seasonal Planner',
    icon: CalendarRange,
    description: 'Find the best month for any destination from ten years of weather.',
    maxAgeMs: Infinity,
    hasOwnPlace: true,
  },
};
