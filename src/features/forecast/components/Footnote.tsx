import { Text } from '../../../components/ui';

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}
