import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { ShootType } from '../../api/generated';
import { onSessionEnd } from '../../api/session';
import { deviceStorage } from '../../store/storage';

const MAX_EXCHANGE_COUNT = 50;
const INTERRUPTED_MESSAGE = 'The app closed before the answer arrived.';

const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
});

const replySchema = z.object({
  text: z.string(),
  windows: z.array(
    z.object({
      place: placeSchema,
      start: z.string(),
      end: z.string(),
      peakScore: z.number(),
      shootType: z.enum(ShootType).optional(),
    }),
  ),
  shoots: z.array(z.object({ id: z.string(), title: z.string() })),
  suggestions: z.array(z.string()),
  attributions: z.array(z.object({ text: z.string(), url: z.string().optional() })),
});

const exchangeSchema = z.object({
  id: z.string(),
  question: z.string(),
  place: placeSchema,
  sentAt: z.number(),
  reply: replySchema.optional(),
  errorMessage: z.string().optional(),
});

const chatSchema = z.object({ exchanges: z.array(exchangeSchema) });

/** A question and its outcome. With neither `reply` nor `errorMessage`, it is being sent. */
export type Exchange = z.infer<typeof exchangeSchema>;

export function isSending({ reply, errorMessage }: Exchange): boolean {
  return !reply && !errorMessage;
}

function restoreExchanges(storedState: unknown): Exchange[] {
  const exchanges = chatSchema.safeParse(storedState).data?.exchanges ?? [];
  return exchanges.map(exchange =>
    isSending(exchange) ? { ...exchange, errorMessage: INTERRUPTED_MESSAGE } : exchange,
  );
}

export const useChatStore = create(
  persist<z.infer<typeof chatSchema>>(() => ({ exchanges: [] }), {
    name: 'assistantChat',
    storage: createJSONStorage(() => deviceStorage),
    merge: storedState => ({ exchanges: restoreExchanges(storedState) }),
  }),
);

/** Adds `exchange` as the newest, in place of an earlier attempt with the same id. */
export function appendExchange(exchange: Exchange): void {
  useChatStore.setState(({ exchanges }) => ({
    exchanges: [...exchanges.filter(({ id }) => id !== exchange.id), exchange].slice(
      -MAX_EXCHANGE_COUNT,
    ),
  }));
}

/** Does nothing when the chat was cleared while the request was in flight. */
export function settleExchange(
  id: string,
  outcome: Pick<Exchange, 'reply' | 'errorMessage'>,
): void {
  useChatStore.setState(({ exchanges }) => ({
    exchanges: exchanges.map(exchange =>
      exchange.id === id ? { ...exchange, ...outcome } : exchange,
    ),
  }));
}

export function clearChat(): void {
  useChatStore.setState({ exchanges: [] });
}

onSessionEnd(clearChat);
