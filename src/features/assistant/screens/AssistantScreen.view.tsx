import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import {
  Banner,
  Chip,
  Dialog,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import type { ExchangeActions } from '../components/ExchangeItem';
import { Introduction } from '../components/Introduction';
import { LimitCard } from '../components/LimitCard';
import type { Allowance } from '../hooks/useAllowance';
import { isSending, type Exchange } from '../useChatStore';
import { ContextBar, PlaceSlot } from './AssistantScreen.styles';

interface AssistantViewProps extends ExchangeActions {
  /** Undefined until the user has chosen a place. */
  placeName?: string;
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
  const { exchanges, onAsk } = conversationProps;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isStacked = useIsStacked();
  const isEmpty = exchanges.length === 0;
  const canSend = isOnline && !exchanges.some(isSending);

  if (placeName === undefined) {
    return (
      <Screen header={<ScreenHeader title="Assistant" onBack={onBack} />}>
        <EmptyState
          icon={MapPin}
          title="Where are you shooting?"
          message="Choose a place, then ask about its light and weather."
          action={{ label: 'Choose a place', onPress: onChoosePlace }}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <ScreenHeader
        title="Assistant"
        onBack={onBack}
        right={
          !isEmpty && (
            <IconButton
              icon={Trash}
              label="Clear chat"
              onPress={() => setIsConfirmingClear(true)}
            />
          )
        }
      />
      <ContextBar gap="md" justify="space-between">
        <PlaceSlot>
          <Chip
            label={placeName}
            aria-label={`${placeName}, change place`}
            icon={MapPin}
            trailingIcon={ChevronDown}
            onPress={onChoosePlace}
          />
        </PlaceSlot>
        {allowance && (
          <Text
            variant="small"
            weight="medium"
            color={allowance.remainingCount <= 1 ? 'warning' : 'textMuted'}
          >
            {allowance.remainingCount} {isStacked ? 'left' : `of ${allowance.limit} left today`}
          </Text>
        )}
      </ContextBar>
    </>
  );
  const footer = (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon={WifiOff}
          title="Offline"
          message="The assistant needs a connection."
        />
      )}
      <Composer draft={draft} disabled={!canSend} onChangeDraft={onChangeDraft} onSend={onAsk} />
    </>
  );
  const limitCard = allowance?.remainingCount === 0 && (
    <LimitCard allowance={allowance} onUpgrade={onUpgrade} />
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
      <Dialog
        visible={isConfirmingClear}
        title="Clear this chat?"
        message="Your questions and their answers will be removed from this phone."
        confirmLabel="Clear"
        destructive
        onConfirm={() => {
          setIsConfirmingClear(false);
          onClear();
        }}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
