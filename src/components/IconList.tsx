import type { Tone } from '../theme';
import { Column, IconTile, Row, Text, type IconComponent } from './ui';

export interface IconListItem {
  icon: IconComponent;
  title: string;
  detail: string;
}

export function IconList({ items, tone }: { items: IconListItem[]; tone?: Tone }) {
  return (
    <Column gap="lg">
      {items.map(({ icon, title, detail }) => (
        <Row key={title} accessible gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} size={42} />
          <Column flex>
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
