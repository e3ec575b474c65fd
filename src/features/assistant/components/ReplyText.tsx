import { Text } from '../../../components/ui';
import { joinTimeRanges, joinWords } from '../../../components/ui/lineBreaks';

/** "6:37 PM", "18:37", "5 – 7 PM" or "11 AM – 1 PM". */
const TIME_PATTERN = /\b((?:[\d:]+(?: [AP]M)? – )?(?:\d+:\d\d(?: [AP]M)?|\d+ [AP]M))\b/;

/** Sets the times in `text` in bold, and keeps each on one line. */
export function ReplyText({ text }: { text: string }) {
  return (
    <Text selectable>
      {text.split(TIME_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} weight="semibold">
            {joinWords(joinTimeRanges(part))}
          </Text>
        ),
      )}
    </Text>
  );
}
