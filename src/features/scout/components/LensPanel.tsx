import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Lens } from '../../../services/camera';
import { describeLens } from '../describeLens';
import { HudCaption, HudPanel, HudSwitch, HudText } from './Hud';

/** A shorter screen needs the caption's height for the sky. */
const MIN_CAPTIONED_SCREEN_HEIGHT = 700;

interface LensPanelProps {
  lenses: Lens[];
  lens: Lens;
  onChange: (magnification: number) => void;
}

/** Names the lens in use, and switches it on a phone that has several. */
export function LensPanel({ lenses, lens, onChange }: LensPanelProps) {
  const { height } = useWindowDimensions();
  const description = describeLens({ phoneModel: lens.phoneModel, focalLength: lens.focalLength });
  if (lenses.length === 1) {
    return (
      <SingleLensPanel>
        <HudText variant="caption" color="onSkyMuted" numberOfLines={1} ellipsizeMode="middle">
          {description}
        </HudText>
      </SingleLensPanel>
    );
  }
  return (
    <Panel>
      <HudSwitch
        label="Lens"
        options={lenses.map(({ magnification }) => ({
          value: magnification,
          label: `${magnification}×`,
        }))}
        value={lens.magnification}
        onChange={onChange}
      />
      {height >= MIN_CAPTIONED_SCREEN_HEIGHT && (
        <Caption numberOfLines={1} ellipsizeMode="middle">
          {description}
        </Caption>
      )}
    </Panel>
  );
}

const Panel = styled(HudPanel)`
  flex-shrink: 1;
`;

const SingleLensPanel = styled(Panel)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.md}px;
`;

const Caption = styled(HudCaption)`
  margin-top: -${({ theme }) => theme.spacing.xs}px;
`;
