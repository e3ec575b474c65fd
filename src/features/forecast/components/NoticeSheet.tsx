import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { WeatherNotice, WeatherNoticeList } from '../../../api/generated';
import { Attribution, Banner, SectionTitle, Sheet, Text } from '../../../components/ui';
import { getNoticeTone, unwrapLines } from '../utils/noticeText';

interface NoticeSheetProps extends Pick<WeatherNoticeList, 'attributions'> {
  notice: WeatherNotice;
  /** When the notice is in effect, such as "Until 9 PM". */
  period: string;
  onClose: () => void;
}

/** The full text of an official weather notice. */
export function NoticeSheet({ notice, period, attributions, onClose }: NoticeSheetProps) {
  return (
    <Sheet visible title={notice.event} onClose={onClose}>
      <Banner
        tone={getNoticeTone(notice)}
        icon={TriangleAlert}
        title={period}
        message={`Issued by ${notice.sender}`}
      />
      <Text selectable>{unwrapLines(notice.description)}</Text>
      {notice.instruction ? (
        <>
          <SectionTitle title="What to do" />
          <Text selectable>{unwrapLines(notice.instruction)}</Text>
        </>
      ) : null}
      <Attribution sources={attributions} />
    </Sheet>
  );
}
