import { buildCapture } from '../../../../dev/fixtures/captures';
import { buildShootPrefill } from '../buildShootPrefill';

const capture = buildCapture({ eventTime: '2027-10-15T01:34:20.000Z' });

test('a capture of a later time prefills its place and the two hours around it', () => {
  expect(buildShootPrefill(capture, Date.parse('2027-10-12T21:41Z'))).toMatchObject({
    place: { name: 'Baker Beach', lat: capture.lat, lon: capture.lon },
    start: '2027-10-15T00:35:00.000Z',
    end: '2027-10-15T02:35:00.000Z',
  });
});

test('a capture of a past time prefills tomorrow’s sunset', () => {
  expect(buildShootPrefill(capture, Date.parse('2027-10-20T20:00Z'))).toMatchObject({
    start: '2027-10-22T00:00:00.000Z',
    end: '2027-10-22T02:00:00.000Z',
  });
});
