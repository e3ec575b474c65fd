import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { UserColorDot } from '../../../components/ColorDot';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { CATEGORY_COLORS } from '../../../theme/categoryColors';

const MAX_FONT_SCALE = 1.3;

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
            aria-checked={isSelected}
            onPress={() => onChange(color.value)}
          >
            <SelectionRing $isVisible={isSelected}>
              <UserColorDot $color={color.value} $size={40}>
                {isSelected && <Icon icon={Check} size={22} fixed color="onSky" />}
              </UserColorDot>
            </SelectionRing>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {color.name}
            </Text>
          </Swatch>
        );
      })}
    </Row>
  );
}

const Swatch = styled(Touchable)`
  width: 20%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.xs}px 0;
`;

const SelectionRing = styled.View<{ $isVisible: boolean }>`
  padding: 2px;
  border: 2px solid ${({ theme, $isVisible }) => ($isVisible ? theme.colors.text : 'transparent')};
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;
