import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import styled from 'styled-components/native';
import type { PlaceMatch } from '../../../api/generated';
import { Badge, Button, Column, ListRow, Row, useWidthClass } from '../../../components/ui';
import { formatCoordinates } from '../../../domain/coordinates';

interface PlaceRowProps {
  place: PlaceMatch;
  isSaved?: boolean;
  isSaving?: boolean;
  onPress: () => void;
  /** Omit to hide the Save button. */
  onSave?: () => void;
}

function describePlace(place: PlaceMatch): string {
  const area = [place.region, place.country].filter(Boolean).join(', ');
  const coordinates = formatCoordinates(place);
  return area || (place.name === coordinates ? 'Exact position' : coordinates);
}

export function PlaceRow({ place, isSaved, isSaving, onPress, onSave }: PlaceRowProps) {
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <Row>
      <Column flex>
        <ListRow
          icon={isNarrow ? undefined : MapPin}
          title={place.name}
          subtitle={describePlace(place)}
          accessory={onSave ? 'none' : 'chevron'}
          onPress={onPress}
        />
      </Column>
      {onSave && (
        <Trailing>
          {isSaved ? (
            <Badge label="Saved" tone="success" icon={Check} />
          ) : (
            <Button
              label="Save"
              aria-label={`Save ${place.name}`}
              variant="tinted"
              size="small"
              loading={isSaving}
              onPress={onSave}
            />
          )}
        </Trailing>
      )}
    </Row>
  );
}

const Trailing = styled.View`
  margin-right: ${({ theme }) => theme.spacing.md}px;
`;
