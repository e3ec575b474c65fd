import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { WeatherNotice, WeatherNoticeList } from '../../../api/generated';
import { Banner } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeNoticePeriod, getNoticeTone } from '../utils/noticeText';
import { NoticeSheet } from './NoticeSheet';

interface WeatherNoticesProps {
  noticeList: WeatherNoticeList;
  timezone: string;
  now: number;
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
        <NoticeSheet
          notice={openNotice}
          period={describeNoticePeriod(openNotice, now, clock)}
          attributions={noticeList.attributions}
          onClose={() => setOpenNotice(undefined)}
        />
      )}
    </>
  );
}
