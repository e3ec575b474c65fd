import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';
import { Icon, Row, Text, Touchable, type IconComponent } from '../../../components/ui';
import type { TouchableProps } from '../../../components/ui/Touchable';
import { withOpacity } from '../../../theme';

/** The controls share the screen with the camera's image, so their text grows less than elsewhere. */
const MAX_FONT_SCALE = 1.3;
/** The controls fill a screen of this width at the default text size. */
const MIN_SCREEN_WIDTH = 320;

/** Returns the largest font scale at which the controls fit the screen. */
export function useMaxHudFontScale(): number {
  const { width } = useWindowDimensions();
  return Math.max(1, Math.min(MAX_FONT_SCALE, width / MIN_SCREEN_WIDTH));
}

export function HudText(props: ComponentProps<typeof Text>) {
  const maxFontScale = useMaxHudFontScale();
  return <Text variant="label" color="onSky" maxFontSizeMultiplier={maxFontScale} {...props} />;
}

const panelStyle = css`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.onSky, 0.12)};
  border-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

export const HudPanel = styled.View`
  ${panelStyle}
`;

export const HudTarget = styled(Touchable)`
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 5px;
  padding: 0 6px;
`;

interface HudButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Without one, the button is round and needs `aria-label`. */
  label?: string;
  isHighlighted?: boolean;
}

export function HudButton({ icon, label, isHighlighted, ...touchableProps }: HudButtonProps) {
  const color = isHighlighted ? 'onSkyGolden' : 'onSky';
  return (
    <Pill {...touchableProps}>
      <Icon icon={icon} size={label ? 16 : 20} color={color} />
      {label ? (
        <HudText color={color} numberOfLines={1}>
          {label}
        </HudText>
      ) : null}
    </Pill>
  );
}

interface HudSwitchProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function HudSwitch<Value>({ label, options, value, onChange }: HudSwitchProps<Value>) {
  return (
    <SwitchTrack role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isChecked = option.value === value;
        const color = isChecked ? 'onSkyGolden' : 'onSky';
        return (
          <HudTarget
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <HudText color={color}>{option.label}</HudText>
            {isChecked && <SelectionMark />}
          </HudTarget>
        );
      })}
    </SwitchTrack>
  );
}

const Pill = styled(HudTarget)`
  ${panelStyle}
`;

const SwitchTrack = styled(Row)`
  ${panelStyle}
  padding: 0 6px;
`;

const SelectionMark = styled.View`
  position: absolute;
  bottom: 6px;
  width: 14px;
  height: 2px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.onSkyGolden};
`;
