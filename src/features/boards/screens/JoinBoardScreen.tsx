import { joinBoard, type BoardInvite } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { storeBoard } from '../boardCache';
import { JoinBoardView } from './JoinBoardScreen.view';

export function JoinBoardScreen({ navigation, route }: ScreenProps<'JoinBoard'>) {
  const linkedCode = route.params?.inviteCode ?? '';
  const isOnline = useIsOnline();
  const submission = useSubmission(async (invite: BoardInvite) => {
    const board = await joinBoard(invite);
    storeBoard(board);
    navigation.replace('BoardDetail', { boardId: board.id });
  });

  // The key resets the form when a second invite link is opened.
  return (
    <JoinBoardView
      key={linkedCode}
      initialCode={linkedCode}
      isOnline={isOnline}
      submission={submission}
      onBack={navigation.goBack}
    />
  );
}
