/** Props of the phone's modal date and time picker. */
export interface DateTimePickerProps {
  visible: boolean;
  title: string;
  /** The instant selected when the picker opens, in Unix milliseconds. */
  value: number;
  /** The IANA zone whose wall clock the picker shows, whatever the phone's own zone is. */
  timezone: string;
  /** Receives Unix milliseconds. The caller hides the picker. */
  onConfirm(time: number): void;
  onCancel(): void;
}
