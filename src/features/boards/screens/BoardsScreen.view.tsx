import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { Board } from '../../../api/generated';
import { PendingList } from '../../../components/PendingList';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import { MemberAvatarStack } from '../components/MemberAvatar';
import { SharingOffline, SharingOfflineBanner } from '../components/SharingOffline';
import { formatMemberCount, ROLE_LABELS } from '../labels';

interface BoardsViewProps extends LoadState {
  boards?: Board[];
  isPro: boolean;
  onCreate: () => void;
  onJoin: () => void;
  onOpenBoard: (boardId: string) => void;
  onBack: () => void;
}

function BoardCard({ board, onPress }: { board: Board; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Column gap="md">
        <Row gap="sm">
          <Column flex>
            <Text variant="heading">{board.name}</Text>
            <Text variant="small" color="textMuted">
              {formatMemberCount(board)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} fixed />
        </Row>
        <Row justify="space-between">
          <MemberAvatarStack members={board.members} />
          <Badge
            label={ROLE_LABELS[board.role]}
            tone={board.role === 'viewer' ? 'neutral' : 'primary'}
          />
        </Row>
      </Column>
    </Card>
  );
}

function BoardList(props: BoardsViewProps) {
  const { boards, isOnline, isPro, onOpenBoard } = props;
  if (!isOnline && !boards?.length) {
    return <SharingOffline />;
  }
  if (!boards) {
    return <PendingList subject="boards" {...props} />;
  }
  if (boards.length === 0) {
    return (
      <EmptyState
        icon={Users}
        sky="blue"
        title="Plan with your crew"
        message={`Everyone on a board sees the same shoots, live. ${isPro ? 'They can join on any plan.' : 'Joining is free, and creating one needs Pro.'}`}
      />
    );
  }
  return (
    <>
      {!isOnline && <SharingOfflineBanner />}
      {boards.map(board => (
        <BoardCard key={board.id} board={board} onPress={() => onOpenBoard(board.id)} />
      ))}
    </>
  );
}

export function BoardsView(props: BoardsViewProps) {
  const { boards, isOnline, isPro, onCreate, onJoin, onBack } = props;
  return (
    <Screen
      header={<ScreenHeader title="Shared Boards" onBack={onBack} />}
      footer={
        isOnline &&
        boards && (
          <>
            <Button label="New board" icon={isPro ? Plus : Lock} onPress={onCreate} />
            <Button label="Join with a code" variant="secondary" onPress={onJoin} />
          </>
        )
      }
    >
      <BoardList {...props} />
    </Screen>
  );
}
