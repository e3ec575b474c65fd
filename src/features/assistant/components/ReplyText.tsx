import { joinPhrases, Text } from '../../../components/ui';

/** "6:37 PM", "18:37", "5 – 7 PM" or "11 AM – 1 PM". */
const TIME_PATTERN = /(?:[\d:]+(?: [AP]M)? – )?(?:\d+:\d\d(?: [AP]M)?|\d+ [AP]M)/;
/** "Sat, Oct 16". */
const DATE_PATTERN = /(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun), [A-Z][a-z]{2} \d\d?/;
const EMPHASIS_PATTERN = new RegExp(`\\b(${DATE_PATTERN.source}|${TIME_PATTERN.source})\\b`);

/** Sets the dates and times in `text` in bold, and keeps each short one on one line. */
export function ReplyText({ text }: { text: string }) {
  return (
    <Text selectable>
      {text.split(EMPHASIS_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} weight="semibold">
            {joinPhrases(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
