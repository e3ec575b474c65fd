import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { Column, Icon, Text } from '../../../components/ui';

/** Takes the space of a chart that has no values. */
export function EmptyChart({ message, minHeight }: { message: string; minHeight: number }) {
  return (
    <Column gap="sm" align="center" justify="center" style={{ minHeight }}>
      <Icon icon={ChartNoAxesColumn} size={24} />
      <Text variant="small" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
