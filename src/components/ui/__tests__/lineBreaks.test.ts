import { adjustLineBreaks, getSingleWordProps, joinPhrases, joinTimeRanges } from '../lineBreaks';

/** Returns the parts of `text` between its ordinary spaces, where a line can break. */
function splitAtLineBreaks(text: string): string[] {
  return text.split(' ').map(part => part.replace(/\s+/g, ' '));
}

it.each(['4 – 7 PM', '11 AM – 1 PM', '6:02 – 6:53 PM', '16:00 – 19:00'])(
  'keeps %s on one line',
  range => {
    expect(splitAtLineBreaks(joinTimeRanges(`Plan ${range}`))).toEqual(['Plan', range]);
  },
);

it('prevents the line break that a dash allows', () => {
  expect(joinTimeRanges('4 – 7 PM')).toContain('–\ufeff');
});

it('lets a long time range break only at its dash', () => {
  expect(splitAtLineBreaks(joinTimeRanges('10:27 PM – 4:04 AM'))).toEqual([
    '10:27 PM –',
    '4:04 AM',
  ]);
});

it('lets short phrases break only after their dot', () => {
  expect(splitAtLineBreaks(joinPhrases('No window · Rain likely'))).toEqual([
    'No window ·',
    'Rain likely',
  ]);
});

it('lets a long phrase break between its words', () => {
  expect(joinPhrases('No two hours reach 70')).toBe('No two hours reach 70');
});

it.each(['4 PM', '6:37 AM', '2 h ago', '15 min', '12 km/h', '(+1 day)', '261° SW'])(
  'keeps %s on one line',
  quantity => {
    expect(splitAtLineBreaks(adjustLineBreaks(`About ${quantity}`))).toEqual(['About', quantity]);
  },
);

it('does not take the start of a word for a unit', () => {
  expect(adjustLineBreaks('Add 3 more')).toBe('Add 3 more');
});

it('lets an email address break before its @ and its dots', () => {
  expect(adjustLineBreaks('For maya.lindqvist@example.com.').split('\u200b')).toEqual([
    'For maya',
    '.lindqvist',
    '@example',
    '.com.',
  ]);
});

it.each([
  ['Directions', true],
  ['Share plan', undefined],
  ['Llanfairpwllgwyngyllgogerych', undefined],
])('for the label %s, sets adjustsFontSizeToFit to %s', (label, expected) => {
  expect(getSingleWordProps(label).adjustsFontSizeToFit).toBe(expected);
});
