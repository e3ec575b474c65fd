import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Palette from 'lucide-react-native/icons/palette';
import styled from 'styled-components/native';
import type { Units } from '../../../api/generated';
import { Column, Icon, ListGroup, ListRow, useWidthClass } from '../../../components/ui';
import { summarizeTimeBands } from '../timeBands';
import type { PreferenceFieldsProps } from './fieldsProps';
import { formatNightWeight, NightFields } from './NightFields';
import { TimeBandFields } from './TimeBandFields';
import { WeatherLimitFields } from './WeatherLimitFields';

export type FineTuningSection = 'timeBands' | 'weatherLimits' | 'night';

export interface FineTuningProps extends PreferenceFieldsProps {
  units: Units;
  isPro: boolean;
  expandedSection?: FineTuningSection;
  onToggleSection: (section: FineTuningSection) => void;
  onOpenThemes: () => void;
}

export function FineTuning({
  values,
  units,
  isPro,
  expandedSection,
  onChange,
  onToggleSection,
  onOpenThemes,
}: FineTuningProps) {
  const isNarrow = useWidthClass() === 'narrow';
  const getSummaryProps = (summary: string) =>
    isNarrow ? { subtitle: summary } : { value: summary };
  const sections = [
    {
      name: 'timeBands',
      row: {
        icon: Clock,
        title: 'Time of day',
        ...getSummaryProps(summarizeTimeBands(values.timeBands)),
      },
      fields: <TimeBandFields values={values} onChange={onChange} />,
    },
    {
      name: 'weatherLimits',
      row: {
        icon: Gauge,
        title: 'Weather limits',
        ...getSummaryProps(`Cloud ${values.idealCloudMin}–${values.idealCloudMax}%`),
      },
      fields: <WeatherLimitFields values={values} units={units} onChange={onChange} />,
    },
    {
      name: 'night',
      row: {
        icon: MoonStar,
        title: 'Night and astro',
        ...getSummaryProps(formatNightWeight(values.nightWeight)),
      },
      fields: <NightFields values={values} onChange={onChange} />,
    },
  ] as const;

  return (
    <ListGroup>
      {sections.map(({ name, row, fields }) => {
        const isExpanded = isPro && name === expandedSection;
        return (
          <Column key={name}>
            <ListRow
              {...row}
              aria-expanded={isExpanded}
              accessibilityHint={isPro ? undefined : 'Needs Sunslate Pro'}
              accessory={isPro ? 'none' : 'lock'}
              trailing={
                isPro && <Icon fixed icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
              }
              onPress={() => onToggleSection(name)}
            />
            {isExpanded && <Fields gap="md">{fields}</Fields>}
          </Column>
        );
      })}
      <ListRow
        icon={Palette}
        title="Specialty themes"
        {...getSummaryProps('3 themes')}
        accessory={isPro ? 'chevron' : 'lock'}
        onPress={onOpenThemes}
      />
    </ListGroup>
  );
}

const Fields = styled(Column)`
  padding: ${({ theme }) => `0 ${theme.spacing.lg}px ${theme.spacing.lg}px`};
`;
