import { Platform } from 'react-native';
import { showToast } from '../../../components/ui';
import { usePaywall } from '../../../hooks/usePaywall';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import type { FeedSubscriptionProps } from '../components/FeedSubscription';
import { createFeedAddress, getSubscriptionUrl, revokeFeedAddress } from '../feed';

const GOOGLE_ADD_BY_URL_PAGE = 'https://calendar.google.com/calendar/u/0/r/settings/addbyurl';

export function useFeedSubscription(feedPath: string | null | undefined): FeedSubscriptionProps {
  const { apiUrl, deviceCalendar, sharing } = useServices();
  const { runWithPaywall } = usePaywall();
  const creation = useSubmission(() => runWithPaywall(createFeedAddress));

  function openLink(url: string) {
    deviceCalendar
      .openSubscription(url)
      .catch(() =>
        showToast({ tone: 'danger', message: 'No app here opens that link. Copy it instead.' }),
      );
  }

  return {
    feedUrl: feedPath ? apiUrl + feedPath : undefined,
    providers: Platform.OS === 'android' ? ['google'] : ['apple', 'google'],
    creation,
    onSubscribe: (feedUrl, provider) => openLink(getSubscriptionUrl(feedUrl, provider)),
    onCopy(feedUrl) {
      sharing.copyText(feedUrl);
      showToast({
        tone: 'success',
        message: 'Link copied',
        action: { label: 'Paste in Google', onPress: () => openLink(GOOGLE_ADD_BY_URL_PAGE) },
      });
    },
    onRevoke: revokeFeedAddress,
  };
}
