import MapPin from 'lucide-react-native/icons/map-pin';
import type { PlaceMatch } from '../../../api/generated';
import { Column, ListRow, Row, useWidthClass } from '../../../components/ui';
import { formatCoordinates } from '../../../domain/coordinates';
import { SaveControl } from './SaveControl';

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
        <SaveControl name={place.name} isSaved={isSaved} isSaving={isSaving} onSave={onSave} />
      )}
    </Row>
  );
}
