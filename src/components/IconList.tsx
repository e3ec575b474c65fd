import styled from 'styled-components/native';
import type { Tone } from '../theme';
import { AdaptiveRow, Column, IconTile, Text, type IconComponent } from './ui';

export interface IconListItem {
  icon: IconComponent;
  title: string;
  detail: string;
}

export function IconList({ items, tone }: { items: IconListItem[]; tone?: Tone }) {
  return (
    <Column gap="lg">
      {items.map(({ icon, title, detail }) => (
        <AdaptiveRow key={title} accessible gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} size={42} />
          <Copy>
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="textMuted">
              {detail}
            </Text>
          </Copy>
        </AdaptiveRow>
      ))}
    </Column>
  );
}

const Copy = styled(Column)`
  flex-shrink: 1;
`;
