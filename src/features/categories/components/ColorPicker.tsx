import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { ColorDot } from '../../../components/ColorDot';
import { Icon, Row, Touchable } from '../../../components/ui';
import { CATEGORY_COLORS } from '../../../theme/categoryColors';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Colour" wrap>
      {CATEGORY_COLORS.map(color => {
        const isSelected = color.value === value.toUpperCase();
        return (
          <Swatch
            key={color.value}
            role="radio"
            aria-label={color.name}
            aria-checked={isSelected}
            onPress={() => onChange(color.value)}
          >
            <ColorDot $color={color.value} $size={44}>
              {isSelected && <Icon icon={Check} size={22} color="onSky" />}
            </ColorDot>
          </Swatch>
        );
      })}
    </Row>
  );
}

const Swatch = styled(Touchable)`
  width: 20%;
  align-items: center;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;
