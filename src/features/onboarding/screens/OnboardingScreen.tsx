import { useState } from 'react';
import type { Place } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { useSubmission } from '../../../hooks/useSubmission';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import { useCurrentPlace } from '../../locations';
import { useUpdatePreferences } from '../../preferences';
import { OnboardingView, type OnboardingStep } from './OnboardingScreen.view';

function getPreviousStep(step: OnboardingStep): OnboardingStep {
  return step === 'search' || step === 'disclaimer' ? 'permission' : 'shootType';
}

export function OnboardingScreen() {
  const user = useCurrentUser();
  const { selectPlace } = useSelectedPlace();
  const { locatePlace, isLocating, failure: positionFailure } = useCurrentPlace();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  const { mutateAsync: updateUser } = useUpdateUser();
  const [step, setStep] = useState<OnboardingStep>('shootType');
  const [shootType, setShootType] = useState(user.shootType);

  const submission = useSubmission(async () => {
    await updatePreferences({ shootType });
    await updateUser({ onboarded: true });
  });

  function continueWithPlace(place: Place) {
    selectPlace(place);
    setStep('disclaimer');
  }

  async function requestPosition() {
    const place = await locatePlace();
    if (place) {
      selectPlace(place);
    }
    // The user can go back while the position is pending.
    const nextStep = place ? 'disclaimer' : 'search';
    setStep(currentStep => (currentStep === 'permission' ? nextStep : currentStep));
  }

  return (
    <OnboardingView
      step={step}
      shootType={shootType}
      isLocating={isLocating}
      positionFailure={positionFailure}
      submission={submission}
      onChangeStep={setStep}
      onSelectShootType={setShootType}
      onLocate={requestPosition}
      onSelectPlace={continueWithPlace}
      onBack={() => setStep(getPreviousStep)}
    />
  );
}
