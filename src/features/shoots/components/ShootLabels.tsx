import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTheme } from 'styled-components/native';
import type { Category } from '../../../api/generated';
import { UserColorDot } from '../../../components/ColorDot';
import {
  Badge,
  FirstLineIcon,
  type IconComponent,
  joinPhrases,
  Row,
  Text,
} from '../../../components/ui';
import { WARNING_LABELS, type Warning } from '../../../domain/scoring';
import type { LocalShoot } from '../sync/applyEdits';

export function CategoryLine({ category, boardName }: { category?: Category; boardName?: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <UserColorDot $color={category?.color ?? colors.track} $size={8} />
      <Text variant="caption" weight="semibold" color="textMuted" numberOfLines={1}>
        {category?.name ?? 'Uncategorised'}
        {boardName && ` · ${boardName}`}
      </Text>
    </Row>
  );
}

interface IconLineProps {
  icon: IconComponent;
  text: string;
  numberOfLines?: number;
}

export function IconLine({ icon, text, numberOfLines }: IconLineProps) {
  return (
    <Row gap="sm" align="flex-start">
      <FirstLineIcon variant="small" icon={icon} size={14} />
      <Text variant="small" color="textMuted" numberOfLines={numberOfLines}>
        {joinPhrases(text)}
      </Text>
    </Row>
  );
}

interface ShootBadgesProps {
  warnings: Warning[];
  syncState?: LocalShoot['syncState'];
  isCancelled?: boolean;
}

/** Renders nothing when there is no badge to show. */
export function ShootBadges({ warnings, syncState, isCancelled }: ShootBadgesProps) {
  if (warnings.length === 0 && !syncState && !isCancelled) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {isCancelled && <Badge label="Cancelled" icon={CalendarX} />}
      {syncState === 'waiting' && (
        <Badge label="Waiting to sync" tone="primary" icon={CloudUpload} />
      )}
      {syncState === 'refused' && <Badge label="Not saved" tone="danger" icon={CircleAlert} />}
      {warnings.map(warning => (
        <Badge key={warning} label={WARNING_LABELS[warning]} tone="danger" icon={TriangleAlert} />
      ))}
    </Row>
  );
}
