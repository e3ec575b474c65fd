import { configure, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { User } from '../../src/api/generated';
import type { Services } from '../../src/services';
import { useSessionStore } from '../../src/store/useSessionStore';
import type { ThemeName } from '../../src/theme';
import { fakeServices } from '../fakes';
import { buildSession } from '../fixtures/user';
import { FakeAppProviders } from './FakeAppProviders';

// The default of one second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

interface RenderOptions {
  services?: Partial<Services>;
  themeName?: ThemeName;
  /** The signed-in user; a Free one by default. */
  user?: User;
}

function prepareWrapper({ services, themeName, user }: RenderOptions) {
  useSessionStore.setState({ session: buildSession(user) });
  const allServices = { ...fakeServices, ...services };
  return ({ children }: PropsWithChildren) => (
    <FakeAppProviders services={allServices} themeName={themeName}>
      {children}
    </FakeAppProviders>
  );
}

export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return render(element, { wrapper: prepareWrapper(options) });
}

export function renderHookWithProviders<Result>(hook: () => Result, options: RenderOptions = {}) {
  return renderHook(hook, { wrapper: prepareWrapper(options) });
}
