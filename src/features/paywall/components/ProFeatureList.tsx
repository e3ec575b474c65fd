import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radar from 'lucide-react-native/icons/radar';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { PlanCatalog } from '../../../api/generated';
import { IconList, type IconListItem } from '../../../components/IconList';

/** Leaves out the numbers while `plans` is not loaded. */
export function ProFeatureList({ plans }: { plans?: PlanCatalog }) {
  const features: IconListItem[] = [
    {
      icon: MapPin,
      title: plans
        ? `${plans.pro.locations} locations, ${plans.pro.activeShoots} shoots`
        : 'More locations and shoots',
      detail: 'Room for a whole season',
    },
    { icon: Radar, title: 'Radar, Tide and Aurora', detail: 'And the Seasonal Planner for trips' },
    {
      icon: SlidersHorizontal,
      title: 'Scores tuned to your work',
      detail: 'Weather limits, night, astro and themes',
    },
    {
      icon: Users,
      title: 'Shared boards and calendar sync',
      detail: 'Keep the crew on the same plan',
    },
    {
      icon: MessageCircle,
      title: `${plans?.pro.assistantMessagesPerDay ?? 'More'} assistant questions a day`,
      detail: plans ? `Up from ${plans.free.assistantMessagesPerDay}` : 'Ask as you plan',
    },
  ];
  return <IconList items={features} />;
}
