import { Text } from '../../../components/ui';
import { formatUpdatedAgo } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';

interface RowCaptionProps {
  timezone: string;
  staleFetchedAt?: string;
  now: number;
}

/** Names a time zone that differs from the phone's, and the age of a stale forecast. */
export function RowCaption({ timezone, staleFetchedAt, now }: RowCaptionProps) {
  const { formatZoneLabel } = useFormatters(timezone);
  const caption = [formatZoneLabel(now), staleFetchedAt && formatUpdatedAgo(staleFetchedAt, now)]
    .filter(Boolean)
    .join(' · ');
  return caption ? (
    <Text variant="caption" color="textMuted">
      {caption}
    </Text>
  ) : null;
}
