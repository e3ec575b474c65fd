import styled from 'styled-components/native';
import { Badge } from './Badge';
import { Row } from './Flex';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';
import { useIsStacked } from './useIsStacked';

interface SectionTitleProps {
  title: string;
  badge?: string;
  action?: Action;
}

export function SectionTitle({ title, badge, action }: SectionTitleProps) {
  const isStacked = useIsStacked();
  return (
    <Container wrap justify="space-between">
      <Heading wrap gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {badge ? <Badge label={badge} tone="primary" /> : null}
      </Heading>
      {action && <ActionButton $isStacked={isStacked} {...action} />}
    </Container>
  );
}

const Container = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.md}px;
  margin-top: ${({ theme }) => theme.spacing.sm}px;
`;

const Heading = styled(Row)`
  flex-shrink: 1;
`;

// The touch target overflows the row, so that titles with and without an action are equally high.
const ActionButton = styled(TextButton)<{ $isStacked: boolean }>`
  align-items: flex-end;
  margin: ${({ $isStacked }) => ($isStacked ? 0 : -11)}px 0;
`;
