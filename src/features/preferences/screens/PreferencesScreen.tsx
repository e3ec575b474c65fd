import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import type { Preferences, ShootType, UserPreferences } from '../../../api/generated';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { showToast } from '../../../components/ui';
import { useCurrentUser, useIsPro } from '../../../hooks/useCurrentUser';
import { usePaywall } from '../../../hooks/usePaywall';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import type { FineTuningSection } from '../components/FineTuning';
import { buildDraft, buildUpdate, type PreferenceEdits } from '../draft';
import { useScorePreview } from '../hooks/useScorePreview';
import { useUpdatePreferences } from '../hooks/useUpdatePreferences';
import { PreferencesFallbackView, PreferencesView } from './PreferencesScreen.view';

const NO_EDITS: PreferenceEdits = { changes: {} };

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>) {
  const { data: saved, error, refetch } = usePreferences();

  return saved ? (
    <PreferencesEditor saved={saved} navigation={navigation} />
  ) : (
    <PreferencesFallbackView
      errorMessage={error ? getErrorMessage(error) : undefined}
      onRetry={refetch}
      onBack={navigation.goBack}
    />
  );
}

interface PreferencesEditorProps extends Pick<ScreenProps<'Preferences'>, 'navigation'> {
  saved: UserPreferences;
}

function PreferencesEditor({ saved, navigation }: PreferencesEditorProps) {
  const { units } = useCurrentUser();
  const isPro = useIsPro();
  const { requirePro, runWithPaywall } = usePaywall();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  const [edits, setEdits] = useState(NO_EDITS);
  const [savedEdits, setSavedEdits] = useState<PreferenceEdits>();
  const [expandedSection, setExpandedSection] = useState<FineTuningSection>();

  const draft = buildDraft(saved, edits, isPro);
  const preview = useScorePreview(draft);

  const submission = useSubmission(async () => {
    if (await runWithPaywall(() => updatePreferences(buildUpdate(saved, draft, isPro)))) {
      setSavedEdits(edits);
      showToast({ message: 'Preferences saved.', tone: 'success' });
    }
  });

  // Edits made during the request keep the screen open, as unsaved changes.
  const isSaved = savedEdits === edits;
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function changeValues(changes: Partial<Preferences>) {
    setEdits(current => ({ ...current, changes: { ...current.changes, ...changes } }));
  }

  function changeShootType(shootType: ShootType) {
    if (shootType !== draft.shootType) {
      setEdits({ shootType, changes: {} });
    }
  }

  async function toggleSection(section: FineTuningSection) {
    if (await requirePro('Fine-tuning your scores needs Pro.')) {
      setExpandedSection(isPro && section === expandedSection ? undefined : section);
    }
  }

  return (
    <>
      <PreferencesView
        draft={draft}
        preview={preview}
        submission={submission}
        units={units}
        isPro={isPro}
        expandedSection={expandedSection}
        onChange={changeValues}
        onChangeShootType={changeShootType}
        onReset={() => changeValues(saved.presets[draft.shootType])}
        onToggleSection={toggleSection}
        onOpenThemes={() => navigation.navigate('Appearance')}
        onBack={navigation.goBack}
      />
      <DiscardChangesGuard hasChanges={draft.isDirty && !isSaved} />
    </>
  );
}
