import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '../../../components/ui';

export const listStyles = StyleSheet.create({ content: { paddingBottom: 4 } });

export const HeaderSurface = styled.View<{ $hasTabs: boolean }>`
  background-color: ${({ theme, $hasTabs }) => theme.colors[$hasTabs ? 'surface' : 'background']};
`;

export const ListHeader = styled(Column)`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px ${theme.spacing.sm}px`};
`;

export const CardCell = styled.View`
  padding: 0 ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.md}px`};
`;
