import { useMutation } from '@tanstack/react-query';
import { updateMe, type UserUpdate } from '../api/generated';
import { setSessionUser } from '../store/useSessionStore';

export function useUpdateUser() {
  return useMutation({
    mutationFn: (update: UserUpdate) => updateMe(update),
    onSuccess: setSessionUser,
  });
}
