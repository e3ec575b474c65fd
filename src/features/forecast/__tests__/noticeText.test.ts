import { splitParagraphs } from '../utils/noticeText';

test('the label of a paragraph becomes its heading', () => {
  expect(splitParagraphs('* WHAT...High surf.\n\n* ADDITIONAL DETAILS...Rip currents.')).toEqual([
    { heading: 'What', body: 'High surf.' },
    { heading: 'Additional details', body: 'Rip currents.' },
  ]);
});

test('a paragraph without a label keeps its text, on one line', () => {
  expect(splitParagraphs('* Until 5 PM...or\nlater.')).toEqual([
    { body: '* Until 5 PM...or later.' },
  ]);
});
