import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import type { Board, BoardMemberUpdateRole } from '../../../api/generated';
import { PendingList } from '../../../components/PendingList';
import { PageTitle } from '../../../components/PageTitle';
import {
  Banner,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import { BoardActions, type BoardActionHandlers } from '../components/BoardActions';
import { InviteCard } from '../components/InviteCard';
import { MemberRow } from '../components/MemberRow';
import { SharingOfflineBanner } from '../components/SharingOffline';
import { formatMemberCount } from '../labels';

const ROLE_BANNERS = {
  editor: {
    icon: Pencil,
    title: 'You are an editor',
    message: 'You can add shoots to this board and edit any of them.',
  },
  viewer: {
    icon: Eye,
    title: 'You are a viewer',
    message: 'You can see this board’s shoots. Its owner can let you edit them.',
  },
};

interface BoardDetailViewProps extends LoadState, BoardActionHandlers {
  board?: Board;
  isLoaded: boolean;
  userId: string;
  onSetRole: (userId: string, role: BoardMemberUpdateRole) => void;
  onRemoveMember: (userId: string) => Promise<void>;
  onViewShoots: () => void;
  onPlanShoot: () => void;
  onBack: () => void;
}

function BoardContent(props: BoardDetailViewProps) {
  const { board, isLoaded, isOnline, userId, onSetRole, onRemoveMember } = props;
  if (!isLoaded) {
    return <PendingList subject="boards" {...props} />;
  }
  if (!board) {
    return (
      <EmptyState
        icon={UserX}
        sky="overcast"
        title="You’re no longer on this board"
        message="Its owner deleted it or removed you."
        action={{ label: 'Go back', onPress: props.onBack }}
      />
    );
  }
  return (
    <>
      <Column>
        <PageTitle title={board.name} />
        <Text color="textMuted">{formatMemberCount(board)}</Text>
      </Column>
      {!isOnline && <SharingOfflineBanner />}
      {isOnline && board.inviteCode && (
        <InviteCard boardName={board.name} inviteCode={board.inviteCode} />
      )}
      {board.role !== 'owner' && <Banner {...ROLE_BANNERS[board.role]} />}
      <ListGroup>
        <ListRow icon={CalendarDays} title="View shoots" onPress={props.onViewShoots} />
        {board.role !== 'viewer' && (
          <ListRow icon={CalendarPlus} title="Plan a shoot" onPress={props.onPlanShoot} />
        )}
      </ListGroup>
      <SectionTitle title="Members" />
      <ListGroup>
        {board.members.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            isCurrentUser={member.userId === userId}
            canManage={isOnline && board.role === 'owner' && member.role !== 'owner'}
            onSetRole={role => onSetRole(member.userId, role)}
            onRemove={() => onRemoveMember(member.userId)}
          />
        ))}
      </ListGroup>
      <BoardActions {...props} board={board} disabled={!isOnline} />
    </>
  );
}

export function BoardDetailView(props: BoardDetailViewProps) {
  return (
    <Screen header={<ScreenHeader onBack={props.onBack} />}>
      <BoardContent {...props} />
    </Screen>
  );
}
