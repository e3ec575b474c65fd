import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import {
  Banner,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import { Composer } from '../components/Composer';
import { ContextBar } from '../components/ContextBar';
import { Conversation } from '../components/Conversation';
import type { ExchangeActions } from '../components/ExchangeItem';
import { Introduction } from '../components/Introduction';
import { LimitCard } from '../components/LimitCard';
import type { Allowance } from '../hooks/useAllowance';
import { isSending, type Exchange } from '../useChatStore';

interface AssistantViewProps extends ExchangeActions {
  /** Undefined until the user has chosen a place. */
  placeName?: string;
  isPlaceLoading: boolean;
  exchanges: Exchange[];
  allowance?: Allowance;
  draft: string;
  now: number;
  isOnline: boolean;
  onChangeDraft: (draft: string) => void;
  onChoosePlace: () => void;
  onClear: () => void;
  onUpgrade?: () => void;
  onBack: () => void;
}

export function AssistantView({
  placeName,
  isPlaceLoading,
  allowance,
  draft,
  isOnline,
  onChangeDraft,
  onChoosePlace,
  onClear,
  onUpgrade,
  onBack,
  ...conversationProps
}: AssistantViewProps) {
  const { exchanges, now, onAsk } = conversationProps;
  const isEmpty = exchanges.length === 0;
  const canSend = isOnline && !exchanges.some(isSending);

  if (placeName === undefined) {
    return (
      <Screen header={<ScreenHeader title="Assistant" onBack={onBack} />}>
        {isPlaceLoading ? (
          <ListSkeleton label="Loading your locations" />
        ) : (
          <EmptyState
            icon={MapPin}
            title="Where are you shooting?"
            message="Choose a place, then ask about its light and weather."
            action={{ label: 'Choose a place', onPress: onChoosePlace }}
          />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <ScreenHeader
        title="Assistant"
        onBack={onBack}
        right={!isEmpty && <IconButton icon={Trash} label="Clear chat" onPress={onClear} />}
      />
      <ContextBar placeName={placeName} allowance={allowance} onChoosePlace={onChoosePlace} />
    </>
  );
  const footer = (
    <>
      {!isOnline && (
        <FontScaleLimit>
          <Banner
            tone="neutral"
            icon={WifiOff}
            title="Offline"
            message="The assistant needs a connection."
          />
        </FontScaleLimit>
      )}
      <Composer draft={draft} disabled={!canSend} onChangeDraft={onChangeDraft} onSend={onAsk} />
    </>
  );
  const limitCard = allowance?.remainingCount === 0 && (
    <LimitCard allowance={allowance} now={now} onUpgrade={onUpgrade} />
  );

  return (
    <Screen header={header} footer={footer} scroll={isEmpty} padded={isEmpty}>
      {isEmpty ? (
        <>
          {limitCard}
          <Introduction disabled={!canSend} onAsk={onAsk} />
        </>
      ) : (
        <Conversation canSend={canSend} {...conversationProps}>
          {limitCard}
        </Conversation>
      )}
    </Screen>
  );
}
