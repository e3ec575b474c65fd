import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Banner, Column, ListGroup, ListRow, Row, Text } from '../../../components/ui';
import { isSending, type Exchange, type ReplyWindow } from '../useChatStore';
import { ReplyText } from './ReplyText';
import { WindowCard } from './WindowCard';

export interface ExchangeActions {
  onAsk: (question: string) => void;
  onRetry: (exchange: Exchange) => void;
  onPlan: (window: ReplyWindow) => void;
  onOpenShoot: (shootId: string) => void;
}

interface ExchangeItemProps extends ExchangeActions {
  exchange: Exchange;
  isLatest: boolean;
  canSend: boolean;
  now: number;
}

export function ExchangeItem({
  exchange,
  isLatest,
  canSend,
  now,
  onAsk,
  onRetry,
  onPlan,
  onOpenShoot,
}: ExchangeItemProps) {
  const { colors } = useTheme();
  const { question, reply, errorMessage } = exchange;

  return (
    <Column gap="sm">
      <QuestionBubble>
        <Text color="onSolid">{question}</Text>
      </QuestionBubble>
      {isSending(exchange) && (
        <ReplyBubble>
          <Row gap="sm">
            <ActivityIndicator aria-label="Sending" color={colors.primary} />
            <Text color="textMuted">Checking the forecast…</Text>
          </Row>
        </ReplyBubble>
      )}
      {errorMessage ? (
        <Banner
          tone="danger"
          message={errorMessage}
          action={{ label: 'Retry', disabled: !canSend, onPress: () => onRetry(exchange) }}
        />
      ) : null}
      {reply && (
        <ReplyBubble>
          <ReplyText text={reply.text} />
        </ReplyBubble>
      )}
      {reply?.windows.map((window, index) => (
        <WindowCard key={index} window={window} isBest={index === 0} now={now} onPlan={onPlan} />
      ))}
      {reply && reply.shoots.length > 0 && (
        <ListGroup>
          {reply.shoots.map(({ id, title }) => (
            <ListRow
              key={id}
              icon={CalendarDays}
              truncate
              title={title}
              onPress={() => onOpenShoot(id)}
            />
          ))}
        </ListGroup>
      )}
      {isLatest && reply && reply.suggestions.length > 0 && (
        <ListGroup>
          {reply.suggestions.map(suggestion => (
            <ListRow
              key={suggestion}
              icon={CornerDownRight}
              title={suggestion}
              accessory="none"
              disabled={!canSend}
              onPress={() => onAsk(suggestion)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}

const Bubble = styled.View`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
  border-radius: 20px;
`;

const QuestionBubble = styled(Bubble)`
  max-width: 85%;
  align-self: flex-end;
  border-bottom-right-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const ReplyBubble = styled(Bubble)`
  max-width: 100%;
  align-self: flex-start;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-top-left-radius: 6px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
