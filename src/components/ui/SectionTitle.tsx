import styled from 'styled-components/native';
import { Badge } from './Badge';
import { Row } from './Flex';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

interface SectionTitleProps {
  title: string;
  badge?: string;
  action?: Action;
}

export function SectionTitle({ title, badge, action }: SectionTitleProps) {
  return (
    <Container gap="md">
      <Row flex wrap gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {badge ? <Badge label={badge} tone="primary" /> : null}
      </Row>
      {action && <ActionButton {...action} />}
    </Container>
  );
}

const Container = styled(Row)`
  margin-top: ${({ theme }) => theme.spacing.sm}px;
`;

// The touch target overflows the row, so that titles with and without an action are equally high.
const ActionButton = styled(TextButton)`
  align-items: flex-end;
  margin: -11px 0;
`;
