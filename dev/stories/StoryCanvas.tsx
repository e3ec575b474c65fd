import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { useSessionStore } from '../../src/store/useSessionStore';
import type { ThemeName } from '../../src/theme';
import { buildSession } from '../fixtures/user';
import { FakeAppProviders } from '../testing/FakeAppProviders';
import { mockServer } from '../testing/mockServer';

useSessionStore.setState({ session: buildSession() });
mockServer(() => 'networkError');

const Background = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Surrounds a story with the app's providers, a signed-in user and the page background. */
export function StoryCanvas({
  themeName,
  children,
}: {
  themeName: ThemeName;
  children: ReactNode;
}) {
  return (
    <FakeAppProviders themeName={themeName}>
      <Background>{children}</Background>
    </FakeAppProviders>
  );
}
