import CircleAlert from 'lucide-react-native/icons/circle-alert';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone, withOpacity } from '../../theme';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { FirstLineIcon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action, IconComponent } from './types';
import { useIsStacked } from './useIsStacked';
import { useWidthClass } from './useWidthClass';

/** Beside a longer action, a narrow screen leaves the message too little room. */
const MAX_SHORT_ACTION_LENGTH = 8;

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced as an alert, and has a default icon. */
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = tone === 'danger' ? CircleAlert : undefined,
  action,
}: BannerProps) {
  const isNarrow = useWidthClass() === 'narrow';
  const hasLongAction = (action?.label.length ?? 0) > MAX_SHORT_ACTION_LENGTH;
  const isStacked = useIsStacked() || (isNarrow && hasLongAction);
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Container gap="md" align={isStacked ? 'flex-start' : 'center'} $tone={tone}>
      {icon && (
        <IconSlot>
          <FirstLineIcon variant="label" icon={icon} color={tone} />
        </IconSlot>
      )}
      <Column flex>
        <Message accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'small' : 'label'} color={tone}>
            {message}
          </Text>
        </Message>
        {action && isStacked && <StackedAction variant="secondary" size="small" {...action} />}
      </Column>
      {action && !isStacked && <TextButton color={tone} {...action} />}
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  padding: 0 14px;
  border: 1px solid ${({ theme, $tone }) => withOpacity(theme.colors[$tone], 0.14)};
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const IconSlot = styled.View`
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;

const Message = styled(Column)`
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;

const StackedAction = styled(Button)`
  align-self: flex-start;
  margin-bottom: ${({ theme }) => theme.spacing.md}px;
`;
