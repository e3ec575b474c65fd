import type { Attitude } from '../../src/domain/projection';
import type { Motion } from '../../src/services/motion';
import { defineControl, recordActivity, useControlStore } from '../controls';
import { buildAttitude } from '../fixtures/attitude';

/** Enough equal readings for the app's smoothing to settle. */
const READINGS_PER_CHANGE = 50;
const HEADINGS = Array.from({ length: 23 }, (_, index) => `${(255 + index * 15) % 360}°`);

const sensorControl = defineControl('Motion sensors', ['available', 'unavailable']);
const headingControl = defineControl('Phone heading (magnetic)', ['240°', ...HEADINGS]);
const tiltControl = defineControl('Phone tilt', ['10°', '30°', '60°', '90°', '-30°', '-90°', '0°']);
const rollControl = defineControl('Phone roll', ['0°', '15°', '90°', '-15°', '-90°']);

/** The attitude that the panel has chosen, relative to magnetic north. */
export function getFakeAttitude(): Attitude {
  return buildAttitude({
    azimuth: parseFloat(headingControl.getValue()),
    altitude: parseFloat(tiltControl.getValue()),
    roll: parseFloat(rollControl.getValue()),
  });
}

export const fakeMotion: Motion = {
  watchAttitude(onReading, onUnavailable) {
    function reportAttitude() {
      if (sensorControl.getValue() === 'unavailable') {
        onUnavailable();
        return;
      }
      for (let index = 0; index < READINGS_PER_CHANGE; index++) {
        onReading(getFakeAttitude());
      }
    }

    recordActivity({ kind: 'Motion sensors', text: 'Started' });
    reportAttitude();
    const unsubscribe = useControlStore.subscribe(reportAttitude);
    return () => {
      unsubscribe();
      recordActivity({ kind: 'Motion sensors', text: 'Stopped' });
    };
  },
};
