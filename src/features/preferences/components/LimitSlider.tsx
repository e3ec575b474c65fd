import styled from 'styled-components/native';
import { Column, Row, Text } from '../../../components/ui';
import { Slider, type SliderProps } from '../../../components/ui/Slider';

export function LimitSlider(props: SliderProps) {
  return (
    <Column>
      <Row aria-hidden gap="md" justify="space-between">
        <Text variant="small">{props.label}</Text>
        <Value variant="label">{props.valueText}</Value>
      </Row>
      <Slider {...props} />
    </Column>
  );
}

export function PercentSlider(props: Pick<SliderProps, 'label' | 'value' | 'onChange'>) {
  return <LimitSlider valueText={`${props.value}%`} min={0} max={100} step={5} {...props} />;
}

const Value = styled(Text)`
  flex-shrink: 0;
`;
