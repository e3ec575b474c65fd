import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { WeatherNotice, WeatherNoticeList } from '../../../api/generated';
import { Attribution, Banner, Column, Sheet, Text } from '../../../components/ui';
import {
  getNoticeTone,
  type NoticeParagraph,
  splitParagraphs,
  unwrapLines,
} from '../utils/noticeText';

interface NoticeSheetProps extends Pick<WeatherNoticeList, 'attributions'> {
  notice: WeatherNotice;
  /** When the notice is in effect, such as "Until 9 PM". */
  period: string;
  onClose: () => void;
}

/** The full text of an official weather notice. */
export function NoticeSheet({ notice, period, attributions, onClose }: NoticeSheetProps) {
  return (
    <Sheet visible title="Weather notice" onClose={onClose}>
      <Banner
        tone={getNoticeTone(notice)}
        icon={TriangleAlert}
        title={notice.event}
        message={period}
      />
      {splitParagraphs(notice.description).map((paragraph, index) => (
        <Paragraph key={index} {...paragraph} />
      ))}
      {notice.instruction ? (
        <Paragraph heading="What to do" body={unwrapLines(notice.instruction)} />
      ) : null}
      <Text variant="small" color="textMuted">{`Issued by ${notice.sender}`}</Text>
      <Attribution sources={attributions} />
    </Sheet>
  );
}

function Paragraph({ heading, body }: NoticeParagraph) {
  return (
    <Column gap="xs">
      {heading ? (
        <Text role="heading" variant="heading">
          {heading}
        </Text>
      ) : null}
      <Text selectable>{body}</Text>
    </Column>
  );
}
