import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import { IconList, type IconListItem } from './IconList';
import { PageIntro } from './PageIntro';
import { SkyCard } from './SkyCard';
import { Card } from './ui';

const CAVEATS: IconListItem[] = [
  {
    icon: CloudSun,
    title: 'Forecasts can change',
    detail: 'Scores and windows follow the latest forecast. Check again before you set out.',
  },
  {
    icon: Globe,
    title: 'Coverage varies',
    detail:
      'Radar, tides and weather notices depend on the provider and the region. Estimates are labelled.',
  },
  {
    icon: TriangleAlert,
    title: 'Follow official advice',
    detail:
      'Use official warnings, tide tables and flight rules for any decision about your safety.',
  },
];

export function Disclaimer() {
  return (
    <>
      <PageIntro
        title="Before you head out"
        message="Sunslate is a planning aid, not a safety or navigation service."
      />
      <Landscape aria-hidden sky="blue" ridgeHeight={16} />
      <Card>
        <IconList items={CAVEATS} />
      </Card>
    </>
  );
}

const Landscape = styled(SkyCard)`
  flex-grow: 1;
  min-height: 112px;
  max-height: 240px;
`;
