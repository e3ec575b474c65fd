import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { buildDraft, buildUpdate } from '../draft';

const ZERO_WEIGHTS = { light: 0, cloud: 0, rain: 0, wind: 0, temp: 0 };
const saved = buildUserPreferences({ maxWind: 12 });

test('a value moved back to the saved one is not a change', () => {
  expect(buildDraft(saved, { changes: { maxWind: 12 } }, true).isDirty).toBe(false);
});

test('another shoot type starts from its preset', () => {
  const draft = buildDraft(saved, { shootType: 'astro', changes: {} }, true);

  expect(draft.values).toEqual(saved.presets.astro);
});

test('all-zero weights are an error', () => {
  const draft = buildDraft(saved, { changes: { weights: ZERO_WEIGHTS } }, true);

  expect(draft.weightsError).toBe('Set at least one slider above 0.');
});

test('edits of Pro values stop applying when Pro expires', () => {
  expect(buildDraft(saved, { changes: { nightWeight: 7 } }, false).values.nightWeight).toBe(0);
});

test('the update of a Free user holds only weights', () => {
  const weights = { ...ZERO_WEIGHTS, rain: 10 };
  const draft = buildDraft(saved, { changes: { weights } }, false);

  expect(buildUpdate(saved, draft, false)).toEqual({ values: { weights } });
});
