import { useMemo, type ComponentProps, type PropsWithChildren } from 'react';
import styled, { css, ThemeProvider, useTheme } from 'styled-components/native';
import {
  Icon,
  Row,
  Text,
  Touchable,
  useIsStacked,
  type IconComponent,
} from '../../../components/ui';
import type { TouchableProps } from '../../../components/ui/Touchable';
import { withOpacity } from '../../../theme';
import { limitFontScale } from '../limitFontScale';

/** The controls share the screen with the camera's image, so their text grows less than elsewhere. */
const MAX_FONT_SCALE = 1.3;

export function HudThemeProvider({ children }: PropsWithChildren) {
  const theme = useTheme();
  const hudTheme = useMemo(() => limitFontScale(theme, MAX_FONT_SCALE), [theme]);
  return <ThemeProvider theme={hudTheme}>{children}</ThemeProvider>;
}

export function HudText(props: ComponentProps<typeof Text>) {
  return <Text variant="label" color="onSky" {...props} />;
}

const panelStyle = css`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.onSky, 0.12)};
  border-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

export const HudPanel = styled.View`
  ${panelStyle}
`;

/** The line of detail at the bottom of a HudPanel. */
export const HudCaption = styled(HudText).attrs({
  variant: 'caption',
  color: 'onSkyMuted',
  align: 'center',
})`
  padding: 0 ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.sm}px`};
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

/** With large text, a button that has a label drops its icon to make room. */
export function HudButton({ icon, label, isHighlighted, ...touchableProps }: HudButtonProps) {
  const isStacked = useIsStacked();
  const color = isHighlighted ? 'onSkyGolden' : 'onSky';
  return (
    <Pill {...touchableProps}>
      {!(label && isStacked) && <Icon icon={icon} size={label ? 16 : 20} color={color} />}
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

/** Put it in a HudPanel. */
export function HudSwitch<Value>({ label, options, value, onChange }: HudSwitchProps<Value>) {
  const isStacked = useIsStacked();
  return (
    <SwitchTrack justify="center" role="radiogroup" aria-label={label}>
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
            {option.icon && !isStacked && <Icon icon={option.icon} size={16} color={color} />}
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
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
`;

const SelectionMark = styled.View`
  position: absolute;
  bottom: 7px;
  width: 14px;
  height: 2px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.onSkyGolden};
`;
