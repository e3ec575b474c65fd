import { useRef, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Attribution, Column, Text } from '../../../components/ui';
import { HOUR_MS, formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Exchange } from '../useChatStore';
import { ExchangeItem, type ExchangeActions } from './ExchangeItem';

interface ConversationProps extends ExchangeActions, PropsWithChildren {
  exchanges: Exchange[];
  canSend: boolean;
  now: number;
}

/** The history, kept scrolled to its end. `children` follow the last exchange. */
export function Conversation({ exchanges, children, ...itemProps }: ConversationProps) {
  const scrollView = useRef<ScrollView>(null);
  const { clock, formatTime } = useFormatters();
  const getDate = (instant: number) => getLocalDate(instant, clock.timezone);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });
  const lastReply = exchanges.flatMap(({ reply }) => reply ?? []).pop();

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      <Content gap="lg">
        {exchanges.map((exchange, index) => {
          const { id, sentAt } = exchange;
          const previousSentAt = exchanges[index - 1]?.sentAt ?? 0;
          // Replies say "today", so each needs a date above it.
          const hasTimestamp =
            sentAt - previousSentAt > HOUR_MS || getDate(sentAt) !== getDate(previousSentAt);
          return (
            <Column key={id} gap="sm">
              {hasTimestamp && (
                <Text variant="caption" color="textMuted" align="center">
                  {formatDayLabel(getDate(sentAt), getDate(itemProps.now))}, {formatTime(sentAt)}
                </Text>
              )}
              <ExchangeItem
                exchange={exchange}
                isLatest={index === exchanges.length - 1}
                {...itemProps}
              />
            </Column>
          );
        })}
        {children}
        {lastReply && <Attribution sources={lastReply.attributions} />}
      </Content>
    </ScrollView>
  );
}

const Content = styled(Column)`
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px 0px`};
`;
