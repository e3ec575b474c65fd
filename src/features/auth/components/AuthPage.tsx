import type { PropsWithChildren, ReactNode } from 'react';
import { PageIntro } from '../../../components/PageIntro';
import { Screen, ScreenHeader } from '../../../components/ui';

interface AuthPageProps extends PropsWithChildren {
  emblem: ReactNode;
  title: string;
  message: string;
  onBack: () => void;
}

export const EMBLEM_SIZE = 52;

export function AuthPage({ emblem, onBack, children, ...intro }: AuthPageProps) {
  return (
    <Screen background="surface" header={<ScreenHeader onBack={onBack} />}>
      {emblem}
      <PageIntro {...intro} />
      {children}
    </Screen>
  );
}
