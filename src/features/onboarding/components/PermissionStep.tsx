import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import styled from 'styled-components/native';
import { PageIntro } from '../../../components/PageIntro';
import { Sky } from '../../../components/Sky';
import { Button, Icon, Screen, Text } from '../../../components/ui';
import { withOpacity } from '../../../theme';
import { StepHeader } from './StepHeader';

interface PermissionStepProps {
  isLocating: boolean;
  onLocate: () => void;
  onSearch: () => void;
  onBack: () => void;
}

export function PermissionStep({ isLocating, onLocate, onSearch, onBack }: PermissionStepProps) {
  const footer = (
    <>
      <Button label="Use my location" icon={LocateFixed} loading={isLocating} onPress={onLocate} />
      <Button
        label="Search for a place"
        variant="secondary"
        disabled={isLocating}
        onPress={onSearch}
      />
    </>
  );
  return (
    <Screen header={<StepHeader stepNumber={2} onBack={onBack} />} footer={footer}>
      <PageIntro
        title="Where are you shooting?"
        message="Light and weather change from one hill to the next. Start with where you are."
      />
      <Landscape aria-hidden sky="golden" showSun ridgeHeight={36}>
        <Ring>
          <Ring>
            <Ring>
              <Icon fixed icon={MapPin} size={40} color="onSky" />
            </Ring>
          </Ring>
        </Ring>
      </Landscape>
      <Text variant="caption" color="textMuted" align="center">
        Your location is used only while the app is open.
      </Text>
    </Screen>
  );
}

const Landscape = styled(Sky)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.lg}px 0 88px;
  border-radius: ${({ theme }) => theme.radii.sheet}px;
`;

const Ring = styled.View`
  padding: 20px;
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.onSky, 0.18)};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => withOpacity(theme.colors.onSky, 0.07)};
`;
