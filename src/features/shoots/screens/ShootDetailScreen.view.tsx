import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import type { Attribution as DataCredit, Location } from '../../../api/generated';
import { PageTitle } from '../../../components/PageTitle';
import {
  Attribution,
  Badge,
  Banner,
  Card,
  Column,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { isShootActive, type BetterOption } from '../../../domain/shoots';
import { formatAge } from '../../../domain/time';
import { BetterOptions } from '../components/detail/BetterOptions';
import { LightTimeline } from '../components/detail/LightTimeline';
import { NoScoreCard, ScoreCard, ScoreCardSkeleton } from '../components/detail/ScoreCard';
import { ShootButtons, type ShootButtonsProps } from '../components/detail/ShootButtons';
import { ShootHours } from '../components/detail/ShootHours';
import { RefusalCard } from '../components/RefusalCard';
import { CategoryLine, IconLine } from '../components/ShootLabels';
import { ShootNotificationToggles } from '../components/ShootNotificationToggles';
import { ShootTimeAndPlace } from '../components/ShootTimeAndPlace';
import type { Refusal } from '../hooks/useRefusals';
import type { ShootOutlook } from '../outlook';
import type { NotificationFieldName } from '../shootForm';
import type { LocalShoot } from '../sync/applyEdits';
import { TrailingInset } from './ShootDetailScreen.styles';

/** `children` are further sections, shown after the notes. */
export interface ShootDetailViewProps extends PropsWithChildren, ShootButtonsProps {
  shoot: LocalShoot;
  outlook: ShootOutlook;
  /** Why an active shoot has no score. */
  noScoreReason: 'loading' | 'tooEarly' | 'unavailable';
  scoreHistory: number[];
  betterOptions?: BetterOption<Location>[];
  attributions?: DataCredit[];
  isForecastStale: boolean;
  boardName?: string;
  refusal?: Refusal;
  userId: string;
  now: number;
  isRefreshing: boolean;
  onRefresh: () => void;
  onMove: (option: BetterOption<Location>) => void;
  onRestore: () => void;
  onChangeNotification: (name: NotificationFieldName, isOn: boolean) => void;
  onEdit: () => void;
  onBack: () => void;
}

function Summary({ shoot, boardName, userId, now }: ShootDetailViewProps) {
  const { updatedBy } = shoot;
  const authorName = updatedBy?.id === userId ? 'you' : updatedBy?.displayName;
  return (
    <Column gap="xs">
      <CategoryLine category={shoot.category} />
      <PageTitle title={shoot.title} />
      <ShootTimeAndPlace shoot={shoot} now={now} />
      {boardName && <IconLine icon={Users} text={boardName} numberOfLines={2} />}
      {shoot.boardId && authorName && (
        <IconLine
          icon={UserPen}
          text={`Changed ${formatAge(shoot.updatedAt, now)} by ${authorName}`}
          numberOfLines={2}
        />
      )}
    </Column>
  );
}

function StatusBanners({ shoot, refusal, onEdit, onRestore }: ShootDetailViewProps) {
  const { canEdit } = shoot;
  return (
    <>
      {refusal && <RefusalCard refusal={refusal} onEdit={canEdit ? onEdit : undefined} />}
      {shoot.status === 'cancelled' && (
        <Banner
          tone="warning"
          icon={CalendarX}
          message="This shoot is cancelled"
          action={canEdit ? { label: 'Restore', onPress: onRestore } : undefined}
        />
      )}
    </>
  );
}

function ScoreSection({
  shoot,
  outlook,
  noScoreReason,
  scoreHistory,
  userId,
  now,
}: ShootDetailViewProps) {
  if (outlook.score !== null) {
    return (
      <ScoreCard
        shoot={shoot}
        score={outlook.score}
        outlook={outlook}
        history={scoreHistory}
        isOwnShoot={shoot.ownerId === userId}
        now={now}
      />
    );
  }
  if (!isShootActive(shoot, now)) {
    return null;
  }
  return noScoreReason === 'loading' ? (
    <ScoreCardSkeleton />
  ) : (
    <NoScoreCard reason={noScoreReason} />
  );
}

/** Sits in the header, so that the content stays still while an edit syncs. */
function HeaderBadge({ shoot }: { shoot: LocalShoot }) {
  const isStacked = useIsStacked();
  if (!shoot.canEdit) {
    return (
      <TrailingInset>
        <Badge label="View only" icon={Eye} />
      </TrailingInset>
    );
  }
  return shoot.syncState === 'waiting' ? (
    <Badge label={isStacked ? 'Waiting' : 'Waiting to sync'} tone="primary" icon={CloudUpload} />
  ) : null;
}

export function ShootDetailView(props: ShootDetailViewProps) {
  const { shoot, outlook, betterOptions, attributions, now } = props;
  const { timezone } = shoot.location;
  const isOwnShoot = shoot.ownerId === props.userId;
  const isStacked = useIsStacked();

  return (
    <Screen
      header={
        <ScreenHeader
          onBack={props.onBack}
          right={<HeaderBadge shoot={shoot} />}
          action={shoot.canEdit ? { label: 'Edit', onPress: props.onEdit } : undefined}
        />
      }
      // Stacked buttons would cover too much of the screen, so they scroll with the content.
      footer={!isStacked && <ShootButtons {...props} />}
      refreshing={props.isRefreshing}
      onRefresh={props.onRefresh}
    >
      <Summary {...props} />
      <StatusBanners {...props} />
      <ScoreSection {...props} />
      {betterOptions && shoot.canEdit && (
        <BetterOptions
          options={betterOptions}
          timezone={timezone}
          isOwnShoot={isOwnShoot}
          isStale={props.isForecastStale}
          now={now}
          onMove={props.onMove}
          onEdit={props.onEdit}
        />
      )}
      {isStacked && <ShootButtons {...props} />}
      <LightTimeline shoot={shoot} />
      {outlook.hours.length > 0 && (
        <ShootHours
          hours={outlook.hours}
          timezone={timezone}
          showScores={isOwnShoot}
          isStale={props.isForecastStale}
        />
      )}
      {shoot.notes !== '' && (
        <>
          <SectionTitle title="Notes" />
          <Card>
            <Text selectable>{shoot.notes}</Text>
          </Card>
        </>
      )}
      {!shoot.canEdit && isShootActive(shoot, now) && (
        <>
          <SectionTitle title="Your notifications" />
          <ShootNotificationToggles values={shoot} onChange={props.onChangeNotification} />
        </>
      )}
      {props.children}
      {attributions && <Attribution sources={attributions} />}
    </Screen>
  );
}
