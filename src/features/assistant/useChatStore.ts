import { z } from 'zod';
import { ShootType } from '../../api/generated';
import { onSessionEnd } from '../../api/session';
import { createPersistedStore } from '../../store/createPersistedStore';
import { placeSchema } from '../../store/placeSchema';

const MAX_EXCHANGE_COUNT = 50;
const INTERRUPTED_MESSAGE = 'The app closed before the answer arrived.';

const replySchema = z.object({
  text: z.string(),
  windows: z.array(
    z.object({
      place: placeSchema,
      start: z.iso.datetime({ offset: true }),
      end: z.iso.datetime({ offset: true }),
      peakScore: z.number().optional(),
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

/** A question and its outcome. With neither `reply` nor `errorMessage`, it is being sent. */
export type Exchange = z.infer<typeof exchangeSchema>;

export type ReplyWindow = z.infer<typeof replySchema>['windows'][number];

export function isSending({ reply, errorMessage }: Exchange): boolean {
  return !reply && !errorMessage;
}

function markInterrupted(exchange: Exchange): Exchange {
  return isSending(exchange) ? { ...exchange, errorMessage: INTERRUPTED_MESSAGE } : exchange;
}

const chatSchema = z.object({ exchanges: z.array(exchangeSchema.transform(markInterrupted)) });

export const useChatStore = createPersistedStore('assistantChat', chatSchema, { exchanges: [] });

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
