import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import {
  AdaptiveRow,
  Button,
  Card,
  Column,
  showToast,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { useServices } from '../../../services';
import { buildInvitation, formatInviteCode } from '../inviteCode';

export function InviteCard({ boardName, inviteCode }: { boardName: string; inviteCode: string }) {
  const { sharing } = useServices();
  const isStacked = useIsStacked();

  function handleCopy() {
    sharing.copyText(inviteCode);
    showToast({ tone: 'success', message: 'Invite code copied' });
  }

  function handleShare() {
    sharing
      .shareText(buildInvitation(boardName, inviteCode))
      .catch(() =>
        showToast({ tone: 'danger', message: 'Couldn’t share. Copy the code instead.' }),
      );
  }

  return (
    <Card padded={false}>
      <CodeSky sky="blue" ridgeHeight={6} sceneryScale={0.7}>
        <Text variant="label" color="onSkyMuted" align="center">
          Invite code
        </Text>
        <Code
          variant="largeTitle"
          color="onSky"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          selectable
        >
          {formatInviteCode(inviteCode)}
        </Code>
      </CodeSky>
      <Actions gap="md">
        <Text variant="small" color="textMuted" align="center">
          Anyone with this code joins as a viewer, on any plan.
        </Text>
        <AdaptiveRow gap="sm">
          <Column flex={!isStacked}>
            <Button label="Copy" icon={Copy} variant="tinted" size="small" onPress={handleCopy} />
          </Column>
          <Column flex={!isStacked}>
            <Button label="Share" icon={Share} size="small" onPress={handleShare} />
          </Column>
        </AdaptiveRow>
      </Actions>
    </Card>
  );
}

const CodeSky = styled(Sky)`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 20px ${({ theme }) => theme.spacing.lg}px 48px;
`;

const Code = styled(Text)`
  letter-spacing: 3px;
`;

const Actions = styled(Column)`
  padding: ${({ theme }) => theme.spacing.lg}px;
`;
