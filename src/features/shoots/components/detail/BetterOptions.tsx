import styled from 'styled-components/native';
import type { Location } from '../../../../api/generated';
import {
  Button,
  Card,
  Column,
  ListGroup,
  Row,
  ScoreBadge,
  SectionTitle,
  Text,
} from '../../../../components/ui';
import { formatShootDate, formatShootHours, type BetterOption } from '../../../../domain/shoots';
import { useFormatters, type Formatters } from '../../../../hooks/useFormatters';

interface BetterOptionsProps {
  options: BetterOption<Location>[];
  timezone: string;
  isOwnShoot: boolean;
  now: number;
  onMove: (option: BetterOption<Location>) => void;
}

function describeOption(
  option: BetterOption<Location>,
  { clock, formatDistance }: Formatters,
  now: number,
) {
  if (option.kind === 'nearby') {
    return {
      title: option.location.name,
      subtitle: `Same time · ${formatDistance(option.distanceMetres)} away`,
    };
  }
  const hours = formatShootHours(option, clock);
  return option.kind === 'sameDay'
    ? { title: hours, subtitle: 'Same day, same place' }
    : {
        title: formatShootDate(option.start, clock.timezone, now),
        subtitle: `${hours} · Same light`,
      };
}

export function BetterOptions({ options, timezone, isOwnShoot, now, onMove }: BetterOptionsProps) {
  const formatters = useFormatters(timezone);
  return (
    <>
      <SectionTitle title="Better options" badge={isOwnShoot ? undefined : 'By your preferences'} />
      {options.length === 0 ? (
        <Card>
          <Text variant="small" color="textMuted">
            Nothing scores 70 without a warning that day, in the same light within a week, or at
            your saved locations nearby. Options appear here when the forecast improves.
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {options.map((option, index) => {
            const { title, subtitle } = describeOption(option, formatters, now);
            return (
              <OptionRow key={index} gap="md">
                <ScoreBadge score={option.score} />
                <Column flex>
                  <Text variant="label">{title}</Text>
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                </Column>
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

const OptionRow = styled(Row)`
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;
