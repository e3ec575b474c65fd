import type { Tone } from '../theme';
import { Column, FirstLineIcon, IconTile, Row, Text, useIsStacked, type IconComponent } from './ui';

export interface IconListItem {
  icon: IconComponent;
  title: string;
  detail: string;
}

export function IconList({ items, tone = 'primary' }: { items: IconListItem[]; tone?: Tone }) {
  const Item = useIsStacked() ? StackedItem : TileItem;
  return (
    <Column gap="lg">
      {items.map(item => (
        <Item key={item.title} tone={tone} {...item} />
      ))}
    </Column>
  );
}

function TileItem({ icon, title, detail, tone }: IconListItem & { tone: Tone }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={42} />
      <Column flex>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function StackedItem({ icon, title, detail, tone }: IconListItem & { tone: Tone }) {
  return (
    <Column accessible>
      <Row gap="sm" align="flex-start">
        <FirstLineIcon variant="heading" icon={icon} color={tone} />
        <Text variant="heading">{title}</Text>
      </Row>
      <Text variant="small" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}
