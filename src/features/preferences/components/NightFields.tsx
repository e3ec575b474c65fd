import { Text } from '../../../components/ui';
import type { PreferenceFieldsProps } from './fieldsProps';
import { LimitSlider, PercentSlider } from './LimitSlider';
import { MAX_WEIGHT } from './WeightSliders';

export function formatNightWeight(nightWeight: number): string {
  return nightWeight === 0 ? 'Off' : `${nightWeight} of ${MAX_WEIGHT}`;
}

export function NightFields({ values, onChange }: PreferenceFieldsProps) {
  return (
    <>
      <Text variant="small" color="textMuted">
        At 10, a fully dark hour counts as perfect light. Scores drop while a moon brighter than
        your limit is up.
      </Text>
      <LimitSlider
        label="Value of darkness"
        value={values.nightWeight}
        valueText={formatNightWeight(values.nightWeight)}
        min={0}
        max={MAX_WEIGHT}
        onChange={nightWeight => onChange({ nightWeight })}
      />
      <PercentSlider
        label="Brightest moon"
        value={values.moonIlluminationMax}
        onChange={moonIlluminationMax => onChange({ moonIlluminationMax })}
      />
    </>
  );
}
