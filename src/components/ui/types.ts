import type Sun from 'lucide-react-native/icons/sun';

/** Any icon from `lucide-react-native/icons/<name>`. */
export type IconComponent = typeof Sun;

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface SelectorProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}
