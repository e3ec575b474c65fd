import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { PropsWithChildren } from 'react';
import type { Attribution as DataCredit, Location } from '../../../api/generated';
import { PageTitle } from '../../../components/PageTitle';
import {
  Attribution,
  Badge,
  Banner,
  Card,
  Column,
  Row,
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
import { ShootHours } from '../components/detail/ShootHours';
import { RefusalCard } from '../components/RefusalCard';
import { CategoryLine, IconLine } from '../components/ShootLabels';
import { ShootNotificationToggles } from '../components/ShootNotificationToggles';
import { ShootTimeAndPlace } from '../components/ShootTimeAndPlace';
import type { Refusal } from '../hooks/useRefusals';
import type { ShootOutlook } from '../outlook';
import type { NotificationFieldName } from '../shootForm';
import type { LocalShoot } from '../sync/applyEdits';
import { FooterButton, TrailingInset } from './ShootDetailScreen.styles';

/** `children` are further sections, shown after the notes. */
export interface ShootDetailViewProps extends PropsWithChildren {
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
  onShareCallSheet: () => void;
  onOpenDirections: () => void;
  onEdit: () => void;
  onBack: () => void;
}

function Summary({ shoot, boardName, userId, now }: ShootDetailViewProps) {
  const { updatedBy } = shoot;
  const authorName = updatedBy?.id === userId ? 'you' : updatedBy?.displayName;
  return (
    <Column gap="xs">
      <CategoryLine category={shoot.category} boardName={boardName} />
      <PageTitle title={shoot.title} />
      <Column>
        <ShootTimeAndPlace shoot={shoot} now={now} />
        {shoot.boardId && authorName && (
          <IconLine
            icon={UserPen}
            text={`Changed by ${authorName} ${formatAge(shoot.updatedAt, now)}`}
          />
        )}
      </Column>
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
  if (shoot.syncState === 'waiting') {
    return <Badge label="Waiting" tone="primary" icon={CloudUpload} />;
  }
  return shoot.canEdit ? null : (
    <TrailingInset>
      <Badge label="View only" icon={Eye} />
    </TrailingInset>
  );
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
      footer={
        <Row gap="sm" align="stretch">
          <FooterButton
            label="Call sheet"
            icon={isStacked ? undefined : Share}
            variant="secondary"
            onPress={props.onShareCallSheet}
          />
          <FooterButton
            label="Directions"
            icon={isStacked ? undefined : Navigation}
            variant="secondary"
            onPress={props.onOpenDirections}
          />
        </Row>
      }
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
          now={now}
          onMove={props.onMove}
        />
      )}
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
