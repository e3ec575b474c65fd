import UserPlus from 'lucide-react-native/icons/user-plus';
import { z } from 'zod';
import type { BoardInvite } from '../../../api/generated';
import { FailureBanner } from '../../../components/FailureBanner';
import { PageIntro } from '../../../components/PageIntro';
import { Button, FormTextField, IconTile, Screen, ScreenHeader } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { SharingOffline } from '../components/SharingOffline';
import { inviteCodeSchema } from '../inviteCode';

const inviteSchema = z.object({ inviteCode: inviteCodeSchema });

interface JoinBoardViewProps {
  initialCode: string;
  isOnline: boolean;
  submission: Submission<BoardInvite>;
  onBack: () => void;
}

export function JoinBoardView({ initialCode, isOnline, submission, onBack }: JoinBoardViewProps) {
  const form = useSubmissionForm(inviteSchema, { inviteCode: initialCode }, submission);
  const header = <ScreenHeader onBack={onBack} />;
  if (!isOnline) {
    return (
      <Screen header={header}>
        <SharingOffline />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label="Join board" loading={submission.isPending} onPress={form.submitForm} />
      }
    >
      <IconTile icon={UserPlus} gradient="azure" size={52} />
      <PageIntro
        title="Join a board"
        message="Members see only your name and the shoots you add to the board."
      />
      <FailureBanner message={form.bannerMessage} />
      <FormTextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        autoFocus={initialCode === ''}
        hint="Type its 8 letters and digits, or paste the whole invitation."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
