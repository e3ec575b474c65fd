import styled from 'styled-components/native';
import { BrandMark } from './BrandMark';

const Background = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.illustration.brandBackground};
`;

/** Continues the native launch screen while stored data loads. */
export function LaunchScreen() {
  return (
    <Background>
      <BrandMark size={160} />
    </Background>
  );
}
