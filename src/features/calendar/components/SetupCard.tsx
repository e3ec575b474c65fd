import type { PropsWithChildren } from 'react';
import { IconList, type IconListItem } from '../../../components/IconList';
import { Card, Column } from '../../../components/ui';
import type { Tone } from '../../../theme';

/** Explains a step that is still to be taken. `children` is its button. */
export function SetupCard({
  tone,
  children,
  ...item
}: PropsWithChildren<IconListItem & { tone?: Tone }>) {
  return (
    <Card>
      <Column gap="lg">
        <IconList items={[item]} tone={tone} />
        {children}
      </Column>
    </Card>
  );
}
