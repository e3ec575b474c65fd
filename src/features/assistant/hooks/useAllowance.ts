import { queryOptions, useQuery } from '@tanstack/react-query';
import { getAssistantUsage } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';

export interface Allowance {
  remainingCount: number;
  limit: number;
  resetsAt: string;
}

export const usageQuery = queryOptions({
  queryKey: ['assistant', 'usage'],
  queryFn: ({ signal }) => getAssistantUsage({ signal }),
  staleTime: 0,
});

/** Returns what is left of today's messages, or undefined until the usage is known. */
export function useAllowance(): Allowance | undefined {
  const { data: usage } = useQuery(usageQuery);
  const limit = useCurrentUser().limits.assistantMessagesPerDay;
  const now = useNow();
  if (!usage) {
    return undefined;
  }
  const messageCount = now < Date.parse(usage.resetsAt) ? usage.messageCount : 0;
  return { remainingCount: Math.max(0, limit - messageCount), limit, resetsAt: usage.resetsAt };
}
