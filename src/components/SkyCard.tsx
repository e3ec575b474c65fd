import styled from 'styled-components/native';
import { Sky } from './Sky';

/** A Sky with a card's outline, without which a dark sky would merge with a dark page. */
export const SkyCard = styled(Sky)`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;
