import { useRef, type PropsWithChildren } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Attribution, Column, Text } from '../../../components/ui';
import { HOUR_MS, formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Exchange } from '../useChatStore';
import { ExchangeItem, type ExchangeActions } from './ExchangeItem';

const TOP_MARGIN = 12;

interface ConversationProps extends ExchangeActions, PropsWithChildren {
  exchanges: Exchange[];
  canSend: boolean;
  now: number;
}

/** The history, scrolled so that the latest answer is read from its start. `children` follow the last exchange. */
export function Conversation({ exchanges, children, ...itemProps }: ConversationProps) {
  const scrollView = useRef<ScrollView>(null);
  const latestOffset = useRef(0);
  const { clock, formatTime } = useFormatters();
  const getDate = (instant: number) => getLocalDate(instant, clock.timezone);
  const lastReply = exchanges.flatMap(({ reply }) => reply ?? []).pop();

  // The scroll view stops at its end, so a short exchange stays at the bottom.
  function scrollToLatest() {
    scrollView.current?.scrollTo({ y: latestOffset.current - TOP_MARGIN, animated: false });
  }

  function handleLatestLayout({ nativeEvent }: LayoutChangeEvent) {
    latestOffset.current = nativeEvent.layout.y;
    scrollToLatest();
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
    >
      <Content gap="lg">
        {exchanges.map((exchange, index) => {
          const { id, sentAt } = exchange;
          const isLatest = index === exchanges.length - 1;
          const previousSentAt = exchanges[index - 1]?.sentAt ?? 0;
          // Replies say "today", so each needs a date above it.
          const hasTimestamp =
            sentAt - previousSentAt > HOUR_MS || getDate(sentAt) !== getDate(previousSentAt);
          return (
            <Column key={id} gap="sm" onLayout={event => isLatest && handleLatestLayout(event)}>
              {hasTimestamp && (
                <Text variant="caption" color="textMuted" align="center">
                  {formatDayLabel(getDate(sentAt), getDate(itemProps.now))}, {formatTime(sentAt)}
                </Text>
              )}
              <ExchangeItem exchange={exchange} isLatest={isLatest} {...itemProps} />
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
  padding: ${({ theme }) => `${TOP_MARGIN}px ${theme.spacing.lg}px 0px`};
`;
