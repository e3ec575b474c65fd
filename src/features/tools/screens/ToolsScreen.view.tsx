import { Row, Screen, ScreenHeader } from '../../../components/ui';
import {
  AssistantArtwork,
  AuroraArtwork,
  CompareArtwork,
  RadarArtwork,
  SeasonalArtwork,
  TideArtwork,
} from '../components/ToolArtwork';
import { ToolCard, type ToolCardContent } from '../components/ToolCard';
import { PRO_TOOLS, type ProToolName } from '../proTools';

export type ToolName = ProToolName | 'Compare' | 'Assistant';

const CARDS: (ToolCardContent & { name: ToolName })[] = [
  {
    name: 'Radar',
    title: PRO_TOOLS.Radar.title,
    summary: 'Where the rain is, and where it is heading',
    Artwork: RadarArtwork,
    getBackground: ({ map }) => [map.water, map.land],
  },
  {
    name: 'Tide',
    title: PRO_TOOLS.Tide.title,
    summary: 'Highs and lows, lined up with the light',
    Artwork: TideArtwork,
    getBackground: ({ skies }) => skies.golden.slice(1),
  },
  {
    name: 'Aurora',
    title: PRO_TOOLS.Aurora.title,
    summary: 'Your chance tonight, and when to look',
    Artwork: AuroraArtwork,
    getBackground: ({ skies }) => skies.night,
  },
  {
    name: 'SeasonalPlanner',
    title: PRO_TOOLS.SeasonalPlanner.title,
    summary: 'The best month for any destination',
    Artwork: SeasonalArtwork,
    getBackground: ({ gradients }) => gradients.azure,
  },
  {
    name: 'Compare',
    title: 'Compare',
    summary: 'Your saved locations, side by side',
    Artwork: CompareArtwork,
    getBackground: ({ skies }) => skies.blue.slice(1, 3),
  },
  {
    name: 'Assistant',
    title: 'Assistant',
    summary: 'Ask about the light and the weather',
    Artwork: AssistantArtwork,
    getBackground: ({ gradients }) => gradients.rose,
  },
];

interface ToolsViewProps {
  isPro: boolean;
  onOpen: (name: ToolName) => void;
}

export function ToolsView({ isPro, onOpen }: ToolsViewProps) {
  return (
    <Screen header={<ScreenHeader large title="Tools" />}>
      <Row wrap gap="md" align="stretch">
        {CARDS.map(({ name, ...content }) => (
          <ToolCard
            key={name}
            {...content}
            isLocked={!isPro && name in PRO_TOOLS}
            onPress={() => onOpen(name)}
          />
        ))}
      </Row>
    </Screen>
  );
}
