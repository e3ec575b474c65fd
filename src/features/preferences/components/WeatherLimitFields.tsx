import { Text } from '../../../components/ui';
import {
  convertTemperature,
  convertToCelsius,
  convertWind,
  formatWind,
  getTemperatureUnit,
  type Units,
} from '../../../domain/units';
import type { PreferenceFieldsProps } from './fieldsProps';
import { LimitSlider, PercentSlider } from './LimitSlider';

/** In km/h and mph. */
const WIND_RANGES = { metric: { min: 2, max: 80 }, imperial: { min: 1, max: 50 } };
/** In °C and °F. */
const TEMPERATURE_RANGES = { metric: { min: -30, max: 45 }, imperial: { min: -22, max: 113 } };

/** Moving one end of a range past the other moves both, so that no range can be inverted. */
export function WeatherLimitFields({
  values,
  units,
  onChange,
}: PreferenceFieldsProps & { units: Units }) {
  const { idealCloudMin, idealCloudMax, maxWind, tempMin, tempMax } = values;
  return (
    <>
      <Text variant="small" color="textMuted">
        An hour gets full marks within these limits, and loses points the further it strays.
      </Text>
      <PercentSlider
        label="Least cloud"
        value={idealCloudMin}
        onChange={min =>
          onChange({ idealCloudMin: min, idealCloudMax: Math.max(min, idealCloudMax) })
        }
      />
      <PercentSlider
        label="Most cloud"
        value={idealCloudMax}
        onChange={max =>
          onChange({ idealCloudMin: Math.min(max, idealCloudMin), idealCloudMax: max })
        }
      />
      <LimitSlider
        label="Strongest wind"
        value={Math.round(convertWind(maxWind, units))}
        valueText={formatWind(maxWind, units)}
        {...WIND_RANGES[units]}
        onChange={speed => onChange({ maxWind: speed / convertWind(1, units) })}
      />
      <TemperatureSlider
        label="Coldest"
        celsius={tempMin}
        units={units}
        onChange={min => onChange({ tempMin: min, tempMax: Math.max(min, tempMax) })}
      />
      <TemperatureSlider
        label="Warmest"
        celsius={tempMax}
        units={units}
        onChange={max => onChange({ tempMin: Math.min(max, tempMin), tempMax: max })}
      />
    </>
  );
}

interface TemperatureSliderProps {
  label: string;
  celsius: number;
  units: Units;
  onChange: (celsius: number) => void;
}

function TemperatureSlider({ label, celsius, units, onChange }: TemperatureSliderProps) {
  const value = Math.round(convertTemperature(celsius, units));
  return (
    <LimitSlider
      label={label}
      value={value}
      valueText={`${value} ${getTemperatureUnit(units)}`}
      {...TEMPERATURE_RANGES[units]}
      onChange={degrees => onChange(convertToCelsius(degrees, units))}
    />
  );
}
