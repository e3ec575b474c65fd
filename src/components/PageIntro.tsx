import styled from 'styled-components/native';
import { PageTitle } from './PageTitle';
import { Column, Text } from './ui';

/** The large title and explanation that open a form or a step. */
export function PageIntro({ title, message }: { title: string; message: string }) {
  return (
    <Container gap="sm">
      <PageTitle title={title} />
      <Text color="textMuted">{message}</Text>
    </Container>
  );
}

const Container = styled(Column)`
  margin-bottom: ${({ theme }) => theme.spacing.sm}px;
`;
