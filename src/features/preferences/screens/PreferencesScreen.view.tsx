import { useState } from 'react';
import type { ShootType } from '../../../api/generated';
import { ScoreBarsSkeleton } from '../../../components/charts/ScoreBarsSkeleton';
import { FailureBanner } from '../../../components/FailureBanner';
import { SHOOT_TYPE_OPTIONS } from '../../../components/shootTypes';
import {
  Button,
  ErrorState,
  IconTile,
  ListGroup,
  ListRow,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionTitle,
  useIsStacked,
} from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { FineTuning, type FineTuningProps } from '../components/FineTuning';
import { ScorePreviewCard } from '../components/ScorePreviewCard';
import { ShootTypeSheet } from '../components/ShootTypeSheet';
import { WeightSliders } from '../components/WeightSliders';
import type { PreferenceDraft } from '../draft';
import type { ScorePreview } from '../scorePreview';
import { PinnedPreview } from './PreferencesScreen.styles';

const TITLE = 'Preferences';

interface PreferencesViewProps extends Omit<FineTuningProps, 'values'> {
  draft: PreferenceDraft;
  preview: ScorePreview;
  submission: Submission<void>;
  onChangeShootType: (shootType: ShootType) => void;
  onReset: () => void;
  onBack: () => void;
}

export function PreferencesView({
  draft,
  preview,
  submission,
  onChangeShootType,
  onReset,
  onBack,
  ...fineTuningProps
}: PreferencesViewProps) {
  const [isShootTypeSheetOpen, setIsShootTypeSheetOpen] = useState(false);
  const shootType = SHOOT_TYPE_OPTIONS[draft.shootType];
  // With large text, a pinned preview and the footer would leave no room for the sliders.
  const isPreviewPinned = !useIsStacked();
  const previewCard = <ScorePreviewCard {...preview} />;

  const header = (
    <>
      <ScreenHeader
        title={TITLE}
        action={{ label: 'Reset', disabled: draft.isPreset, onPress: onReset }}
        onBack={onBack}
      />
      {isPreviewPinned && <PinnedPreview>{previewCard}</PinnedPreview>}
    </>
  );

  const footer = draft.isDirty && (
    <>
      <FailureBanner title="Not saved" message={submission.failure?.message} />
      <FailureBanner message={draft.weightsError} />
      <Button
        label="Save changes"
        loading={submission.isPending}
        disabled={draft.weightsError !== undefined}
        onPress={() => submission.submit()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {!isPreviewPinned && previewCard}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={shootType.icon} gradient={shootType.gradient} size={36} />}
          title="Shoot type"
          value={shootType.label}
          onPress={() => setIsShootTypeSheetOpen(true)}
        />
      </ListGroup>
      <SectionTitle title="What matters most" />
      <WeightSliders
        weights={draft.values.weights}
        onChange={weights => fineTuningProps.onChange({ weights })}
      />
      <SectionTitle title="Fine-tuning" badge="Pro" />
      <FineTuning values={draft.values} {...fineTuningProps} />
      <ShootTypeSheet
        visible={isShootTypeSheetOpen}
        value={draft.shootType}
        onSelect={onChangeShootType}
        onClose={() => setIsShootTypeSheetOpen(false)}
      />
    </Screen>
  );
}

interface PreferencesFallbackViewProps {
  /** Undefined while the preferences are loading. */
  errorMessage?: string;
  onRetry: () => void;
  onBack: () => void;
}

export function PreferencesFallbackView({
  errorMessage,
  onRetry,
  onBack,
}: PreferencesFallbackViewProps) {
  return (
    <Screen header={<ScreenHeader title={TITLE} onBack={onBack} />}>
      {errorMessage ? (
        <ErrorState
          title="Couldn’t load your preferences"
          message={errorMessage}
          onRetry={onRetry}
        />
      ) : (
        <>
          <ScoreBarsSkeleton label="Loading today’s scores" />
          <ListSkeleton label="Loading your preferences" rowCount={6} />
        </>
      )}
    </Screen>
  );
}
