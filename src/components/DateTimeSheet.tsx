import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { Button, Column, Sheet } from './ui';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput(time: number, setTime: (time: number) => void): ReactNode;
}

/** Hosts an inline date and time input, and holds its value until the user confirms it. */
export function DateTimeSheet({
  visible,
  title,
  value,
  onConfirm,
  onCancel,
  renderInput,
}: DateTimeSheetProps) {
  const [draftTime, setDraftTime] = useState<number | null>(null);
  if (!visible && draftTime !== null) {
    setDraftTime(null);
  }
  const time = draftTime ?? value;

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(time)} />}
    >
      <Column align="center">{renderInput(time, setDraftTime)}</Column>
    </Sheet>
  );
}
