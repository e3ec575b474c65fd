import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { FontScaleLimit } from '../../../components/FontScaleLimit';

/** The page of the map and its panel. It does not scroll, so its text grows only a little. */
export function MapPage({ children }: PropsWithChildren) {
  return (
    <FontScaleLimit>
      <Page>{children}</Page>
    </FontScaleLimit>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.map.water};
`;
