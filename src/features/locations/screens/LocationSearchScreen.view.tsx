import type { PropsWithChildren } from 'react';
import { Screen, ScreenHeader } from '../../../components/ui';

export function LocationSearchView({
  onBack,
  children,
}: PropsWithChildren<{ onBack: () => void }>) {
  return (
    <Screen scroll={false} header={<ScreenHeader title="Find a Location" onBack={onBack} />}>
      {children}
    </Screen>
  );
}
