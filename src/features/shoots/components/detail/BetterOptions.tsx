import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import styled from 'styled-components/native';
import type { Location } from '../../../../api/generated';
import { IconList } from '../../../../components/IconList';
import {
  AdaptiveRow,
  Button,
  Card,
  Column,
  ListGroup,
  Row,
  ScoreBadge,
  SectionTitle,
  Text,
  useIsStacked,
  useWidthClass,
} from '../../../../components/ui';
import { formatShootDate, formatShootHours, type BetterOption } from '../../../../domain/shoots';
import { useFormatters, type Formatters } from '../../../../hooks/useFormatters';

const NO_OPTIONS = {
  icon: CalendarSearch,
  title: 'Nothing better yet',
  detail:
    'We checked that day, the same light within a week, and your saved locations nearby. We look again with each new forecast.',
};

interface BetterOptionsProps {
  options: BetterOption<Location>[];
  timezone: string;
  isOwnShoot: boolean;
  isStale: boolean;
  now: number;
  onMove: (option: BetterOption<Location>) => void;
  onEdit: () => void;
}

function describeOption(
  option: BetterOption<Location>,
  { clock, formatDistance }: Formatters,
  now: number,
) {
  if (option.kind === 'nearby') {
    return {
      title: option.location.name,
      details: ['Same time', `${formatDistance(option.distanceMetres)} away`],
    };
  }
  const hours = formatShootHours(option, clock);
  return option.kind === 'sameDay'
    ? { title: hours, details: ['Same day', 'Same place'] }
    : {
        title: formatShootDate(option.start, clock.timezone, now),
        details: [hours, 'Same light'],
      };
}

export function BetterOptions({
  options,
  timezone,
  isOwnShoot,
  isStale,
  now,
  onMove,
  onEdit,
}: BetterOptionsProps) {
  const formatters = useFormatters(timezone);
  const isStacked = useIsStacked();
  const separator = useWidthClass() === 'narrow' ? '\n' : ' · ';
  return (
    <>
      <SectionTitle title="Better options" badge={isOwnShoot ? undefined : 'By your preferences'} />
      {options.length === 0 ? (
        <Card>
          <Column gap="lg">
            <IconList items={[NO_OPTIONS]} tone="neutral" />
            <Button label="Pick another time" variant="tinted" size="small" onPress={onEdit} />
          </Column>
        </Card>
      ) : (
        <ListGroup>
          {options.map((option, index) => {
            const { title, details } = describeOption(option, formatters, now);
            return (
              <OptionRow key={index} gap="md">
                <Row flex={!isStacked} gap="md">
                  <ScoreBadge score={option.score} muted={isStale} />
                  <Column flex>
                    <Text variant="label" numberOfLines={2}>
                      {title}
                    </Text>
                    <Text variant="caption" color="textMuted">
                      {details.join(separator)}
                    </Text>
                  </Column>
                </Row>
                <Button
                  label="Move"
                  aria-label={`Move to ${title}`}
                  variant="tinted"
                  size="small"
                  onPress={() => onMove(option)}
                />
              </OptionRow>
            );
          })}
        </ListGroup>
      )}
    </>
  );
}

const OptionRow = styled(AdaptiveRow)`
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;
