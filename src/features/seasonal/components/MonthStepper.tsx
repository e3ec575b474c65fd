import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import { IconButton, Row, Text } from '../../../components/ui';
import type { CalendarMonth } from '../../../domain/seasons';
import { getMonthName } from '../../../domain/time';

interface MonthStepperProps {
  value: CalendarMonth;
  onSelectMonth: (month: number) => void;
}

export function MonthStepper({ value: { year, month }, onSelectMonth }: MonthStepperProps) {
  return (
    <Container>
      <Row flex>
        <Text
          role="heading"
          variant="title"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
        >{`${getMonthName(month)} ${year}`}</Text>
      </Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        color="primary"
        onPress={() => onSelectMonth(month === 1 ? 12 : month - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        color="primary"
        onPress={() => onSelectMonth(month === 12 ? 1 : month + 1)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  margin: -6px -8px -8px 0;
`;
