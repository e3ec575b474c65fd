import { readFileSync } from 'node:fs';

import {
  VECTORS_PATH,
  evaluateVector,
  type ScoringVector,
} from '../../../../dev/fixtures/scoringVectors';

const vectors: ScoringVector[] = JSON.parse(readFileSync(VECTORS_PATH, 'utf8'));

test.each(vectors)('matches the vector shared with the server: $name', ({ input, expected }) => {
  expect(evaluateVector(input)).toEqual(expected);
});
