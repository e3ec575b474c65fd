import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { FailureBanner } from '../../../components/FailureBanner';
import { IconList, type IconListItem } from '../../../components/IconList';
import { PageIntro } from '../../../components/PageIntro';
import { Button, Card, Screen, ScreenHeader } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';

const CONSEQUENCES: IconListItem[] = [
  {
    icon: Trash,
    title: 'Your data is erased',
    detail: 'Saved locations, personal shoots, categories and preferences can’t be recovered.',
  },
  {
    icon: Users,
    title: 'Boards you own are deleted',
    detail: 'Other members keep their own shoots from those boards as personal shoots.',
  },
  {
    icon: UserRoundMinus,
    title: 'You leave other boards',
    detail: 'Your shoots on them pass to each board’s owner.',
  },
  {
    icon: CreditCard,
    title: 'Subscriptions keep renewing',
    detail: 'If you pay for Pro, cancel it in your store account.',
  },
];

interface DeleteAccountViewProps {
  email: string;
  submission: Submission<void>;
  onBack: () => void;
}

export function DeleteAccountView({ email, submission, onBack }: DeleteAccountViewProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    void submission.submit();
  }

  const footer = (
    <>
      <FailureBanner title="Your account was not deleted" message={submission.failure?.message} />
      <Button
        variant="danger"
        label="Delete my account"
        loading={submission.isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader onBack={onBack} />} footer={footer}>
      <PageIntro
        title="Delete your account"
        message={`This permanently deletes your account:\n${email}`}
      />
      <Card>
        <IconList items={CONSEQUENCES} tone="danger" />
      </Card>
      <DeleteAccountDialog
        visible={isConfirming}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
