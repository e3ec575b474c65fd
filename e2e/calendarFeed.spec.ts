import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { createShoot, rotateCalendarFeedAddress, type NewShoot } from '../src/api/generated';
import { createAccount, expect, getApiUrl, test } from './support';

const MAX_LINE_OCTETS = 75;

const SHOOT = {
  title: 'Ana, Björn; "golden" hour: 📸 C:\\new\\shots',
  notes: [
    'Permit #12; gate code 4,2,7',
    '',
    '  END:VEVENT',
    '\tNot a line break: \\n',
    '👰🏽‍♀️ 日の出 très tôt, '.repeat(30),
    'x'.repeat(300),
  ].join('\n'),
  location: { name: 'Tromsø, Norway; pier', lat: 69.6492, lon: 18.9553, timezone: 'Europe/Oslo' },
  start: '2090-06-18T17:30:00.000Z',
  end: '2090-06-18T19:45:00.000Z',
};

async function fetchFeed(shoots: Omit<NewShoot, 'id'>[]): Promise<string> {
  const { requestOptions } = await createAccount({ plan: 'pro' });
  for (const shoot of shoots) {
    await createShoot({ id: randomUUID(), ...shoot }, requestOptions);
  }
  const { path } = await rotateCalendarFeedAddress(requestOptions);
  const response = await fetch(`${getApiUrl()}${path}`);
  expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  return response.text();
}

function parseEvents(feed: string) {
  return ICAL.Component.fromString(feed)
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

test('an independent parser reads a shoot back exactly', async () => {
  const events = parseEvents(await fetchFeed([SHOOT]));

  expect(events).toHaveLength(1);
  const event = events[0]!;
  expect(event.summary).toBe(SHOOT.title);
  expect(event.description).toBe(SHOOT.notes);
  expect(event.location).toBe(SHOOT.location.name);
  expect(event.component.getFirstPropertyValue('geo')).toEqual([69.6492, 18.9553]);
  expect(event.startDate.toJSDate().toISOString()).toBe(SHOOT.start);
  expect(event.endDate.toJSDate().toISOString()).toBe(SHOOT.end);
});

test('lines end in CRLF and are folded at 75 octets', async () => {
  const feed = await fetchFeed([SHOOT]);

  for (const line of feed.split('\r\n')) {
    expect(line).not.toMatch(/[\r\n]/);
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(MAX_LINE_OCTETS);
  }
});

test('a carriage return in the notes is read back as a line break', async () => {
  const events = parseEvents(await fetchFeed([{ ...SHOOT, notes: 'one\r\ntwo\rSUMMARY:three' }]));

  expect(events.map(event => event.description)).toEqual(['one\ntwo\nSUMMARY:three']);
});

test('a feed without shoots is a calendar without events', async () => {
  expect(parseEvents(await fetchFeed([]))).toEqual([]);
});
