import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Column, FieldError, IconButton, Row } from '../../../components/ui';
import { Input } from '../../../components/ui/Field.styles';
import { countCodePoints } from '../../../domain/text';
import type { ColorName } from '../../../theme';

const MAX_QUESTION_LENGTH = 500;

interface ComposerProps {
  draft: string;
  disabled: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: (question: string) => void;
}

export function Composer({ draft, disabled, onChangeDraft, onSend }: ComposerProps) {
  const [isFocused, setIsFocused] = useState(false);
  const question = draft.trim();
  const length = countCodePoints(question);
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = !disabled && length > 0 && !isTooLong;
  const validBorderColor = isFocused ? 'primary' : 'border';

  function handleSend() {
    if (canSend) {
      onSend(question);
    }
  }

  return (
    <Column gap="xs">
      {isTooLong && (
        <FieldError
          message={`Use at most ${MAX_QUESTION_LENGTH} characters. This question has ${length}.`}
        />
      )}
      <Frame gap="sm" $borderColor={isTooLong ? 'danger' : validBorderColor}>
        <QuestionInput
          aria-label="Your question"
          placeholder="Ask a question"
          value={draft}
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={onChangeDraft}
          onSubmitEditing={handleSend}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="solid"
          disabled={!canSend}
          onPress={handleSend}
        />
      </Frame>
    </Column>
  );
}

const Frame = styled(Row)<{ $borderColor: ColorName }>`
  padding: ${({ theme }) => theme.spacing.xs}px;
  padding-left: ${({ theme }) => theme.spacing.lg}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const QuestionInput = styled(Input)`
  flex: 1;
  min-width: 0;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;
