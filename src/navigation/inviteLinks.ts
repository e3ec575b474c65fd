import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { findLinkedInviteCode } from '../features/boards';
import { useServices } from '../services';

// An invited person often has no account yet, so the code waits through sign-in and onboarding.
const usePendingInviteStore = create<{ inviteCode?: string }>(() => ({}));

export function useInviteLinkListener(): void {
  const { incomingLinks } = useServices();
  useEffect(
    () =>
      incomingLinks.subscribe(url =>
        usePendingInviteStore.setState({ inviteCode: findLinkedInviteCode(url) }),
      ),
    [incomingLinks],
  );
}

export function usePendingInviteNavigation(): void {
  const navigation = useNavigation();
  const { inviteCode } = usePendingInviteStore();
  useEffect(() => {
    if (inviteCode) {
      usePendingInviteStore.setState({ inviteCode: undefined });
      navigation.navigate('JoinBoard', { inviteCode });
    }
  }, [inviteCode, navigation]);
}
