import type { ReactNode } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { IconComponent } from './types';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The checked option. Omit it for a menu of actions. */
  value?: Value;
  footer?: ReactNode;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isMenu = value === undefined;
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            destructive={option.destructive}
            accessory={option.value === value ? 'check' : 'none'}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
