import type { ShootType } from '../../../api/generated';
import { PageIntro } from '../../../components/PageIntro';
import { RadioCard } from '../../../components/RadioCard';
import { SHOOT_TYPE_OPTIONS } from '../../../components/shootTypes';
import { Button, Column, IconTile, Row, Screen, Text, useIsStacked } from '../../../components/ui';
import { StepHeader } from './StepHeader';

interface ShootTypeStepProps {
  shootType: ShootType;
  onSelect: (shootType: ShootType) => void;
  onContinue: () => void;
}

export function ShootTypeStep({ shootType, onSelect, onContinue }: ShootTypeStepProps) {
  const isStacked = useIsStacked();
  const CardContent = isStacked ? Row : Column;
  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <PageIntro
        title="What do you shoot most?"
        message="We score every hour for your kind of work. You can fine-tune it later."
      />
      <Row role="radiogroup" aria-label="Shoot type" gap="md" align="stretch" wrap>
        {Object.values(SHOOT_TYPE_OPTIONS).map(({ value, label, description, icon, gradient }) => (
          <RadioCard key={value} checked={value === shootType} onPress={() => onSelect(value)}>
            <CardContent gap="md">
              <IconTile icon={icon} gradient={gradient} size={52} />
              <Column flex={isStacked}>
                <Text variant="heading">{label}</Text>
                <Text variant="small" color="textMuted">
                  {description}
                </Text>
              </Column>
            </CardContent>
          </RadioCard>
        ))}
      </Row>
    </Screen>
  );
}
