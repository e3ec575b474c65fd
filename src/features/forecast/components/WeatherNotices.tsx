import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { WeatherNotice, WeatherNoticeList } from '../../../api/generated';
import { Attribution, Banner, SectionTitle, Sheet, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeNoticePeriod, unwrapLines } from '../utils/noticeText';

interface WeatherNoticesProps {
  noticeList: WeatherNoticeList;
  timezone: string;
  now: number;
}

function getNoticeTone({ severity }: WeatherNotice) {
  return severity === 'extreme' || severity === 'severe' ? 'danger' : 'warning';
}

/** A banner for each official notice that has not ended, with its full text in a sheet. */
export function WeatherNotices({ noticeList, timezone, now }: WeatherNoticesProps) {
  const { clock } = useFormatters(timezone);
  const [openNotice, setOpenNotice] = useState<WeatherNotice>();
  const notices = noticeList.notices.filter(({ end }) => !end || Date.parse(end) > now);

  return (
    <>
      {notices.map(notice => (
        <Banner
          key={notice.id}
          tone={getNoticeTone(notice)}
          icon={TriangleAlert}
          title={notice.event}
          message={describeNoticePeriod(notice, now, clock)}
          action={{ label: 'Details', onPress: () => setOpenNotice(notice) }}
        />
      ))}
      {openNotice && (
        <Sheet visible title={openNotice.event} onClose={() => setOpenNotice(undefined)}>
          <Banner
            tone={getNoticeTone(openNotice)}
            icon={TriangleAlert}
            title={describeNoticePeriod(openNotice, now, clock)}
            message={`Issued by ${openNotice.sender}`}
          />
          <Text selectable>{unwrapLines(openNotice.description)}</Text>
          {openNotice.instruction ? (
            <>
              <SectionTitle title="What to do" />
              <Text selectable>{unwrapLines(openNotice.instruction)}</Text>
            </>
          ) : null}
          <Attribution sources={noticeList.attributions} />
        </Sheet>
      )}
    </>
  );
}
