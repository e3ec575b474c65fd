import labelRows from '../../assets/map/labels.json';
import { type MapLabel, parseLabel } from '../../domain/map';

let labels: MapLabel[] | undefined;

/** Parses the bundled names on first use, which keeps the work out of the app's start. */
export function getTownLabels(): MapLabel[] {
  labels ??= labelRows.map(parseLabel);
  return labels;
}
