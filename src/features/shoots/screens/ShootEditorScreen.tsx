import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { showToast } from '../../../components/ui';
import { isPastStart, toTimeRange } from '../../../domain/shoots';
import { intersectRanges } from '../../../domain/time';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';
import { useSavedLocations } from '../../../hooks/useSavedLocations';
import { useScoredForecast } from '../../../hooks/useScoredForecast';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { upsertById } from '../../../utils/upsertById';
import { useBoards } from '../../boards';
import { CategoryEditor, useCategories } from '../../categories';
import { LocationPickerSheet } from '../../locations';
import { listBusyShoots } from '../busyShoots';
import { useRefusals } from '../hooks/useRefusals';
import { useShootActions } from '../hooks/useShootActions';
import { useShootForm, type ShootForm } from '../hooks/useShootForm';
import { useShoots } from '../hooks/useShoots';
import {
  getBlankValues,
  getPrefilledValues,
  getShootChanges,
  getShootValues,
  toNewShootFields,
  type ValidShootValues,
} from '../shootForm';
import type { LocalShoot } from '../sync/applyEdits';
import type { ShootChanges } from '../sync/editQueue';
import { ShootEditorView } from './ShootEditorScreen.view';

/** The form focuses an invalid text field. Any other field may be scrolled out of view. */
function showUnfocusedError({ title, notes, place, end }: ShootForm['errors']) {
  const message = (place ?? end)?.message;
  if (message && !title && !notes) {
    showToast({ tone: 'danger', message: `Not saved. ${message}` });
  }
}

export function ShootEditorScreen({ navigation, route }: ScreenProps<'ShootEditor'>) {
  const { shootId, prefill, boardId = null } = route.params ?? {};
  const now = useNow();
  const user = useCurrentUser();
  const { shoots } = useShoots();
  const { locations } = useSavedLocations();
  const { place: selectedPlace } = useSelectedPlace();
  const categories = useCategories();
  const boards = useBoards();
  const actions = useShootActions();
  const refusal = useRefusals().find(candidate => candidate.shootId === shootId);
  const [openSheet, setOpenSheet] = useState<'location' | 'category'>();

  // The form starts from the shoot as it was on opening, whatever a sync brings meanwhile.
  const [shoot] = useState(() => shoots.find(({ id }) => id === shootId));
  const [initialValues] = useState(() => {
    if (shoot) {
      return getShootValues(shoot);
    }
    const values = prefill
      ? getPrefilledValues(prefill, now)
      : { ...getBlankValues(selectedPlace, now), boardId };
    // A booking keeps its type when the user later switches Preferences to another.
    return { ...values, shootType: values.shootType ?? user.shootType };
  });
  const form = useShootForm(initialValues);
  const forecast = useScoredForecast(form.place ?? undefined, form.shootType);
  const isStartChanged = !shoot || form.range.start !== initialValues.start;
  const hasPastStart = isStartChanged && isPastStart(form.range.start, now);

  // With one id per form, a second tap on Save replays the creation instead of adding a shoot.
  const [newShootId] = useState(() => createUuid());
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const closeEditor = (action: NavigationAction) => setExitAction(current => current ?? action);

  // The screen is left one render later, once the guard against losing changes is off.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  const busyShoots = listBusyShoots(shoots, shoot ?? { id: newShootId, ownerId: user.id }, user.id);
  const overlappingShoot = busyShoots.find(other =>
    intersectRanges(toTimeRange(other), form.range),
  );

  async function saveNewShoot(values: ValidShootValues) {
    if (await actions.createShoot(newShootId, toNewShootFields(values, locations))) {
      closeEditor(StackActions.replace('ShootDetail', { shootId: newShootId }));
      showToast({ tone: 'success', message: 'Added to My Shoots' });
    }
  }

  async function saveChanges(editedShoot: LocalShoot, changes: ShootChanges) {
    if (Object.keys(changes).length === 0) {
      refusal?.retry();
    } else if (!(await actions.updateShoot(editedShoot, changes))) {
      return;
    }
    closeEditor(CommonActions.goBack());
  }

  async function saveValues(formValues: ValidShootValues, extraChanges: ShootChanges) {
    const values = isStartChanged ? { ...formValues, savedAsDone: hasPastStart } : formValues;
    await (shoot
      ? saveChanges(shoot, {
          ...getShootChanges(initialValues, values, locations),
          ...extraChanges,
        })
      : saveNewShoot(values));
  }

  const { submit } = useSubmission((extraChanges: ShootChanges) =>
    form.handleSubmit(values => saveValues(values, extraChanges), showUnfocusedError)(),
  );

  function handleDelete() {
    if (shoot) {
      actions.deleteShoot(shoot);
      closeEditor(StackActions.popToTop());
      showToast({ message: 'Shoot deleted' });
    }
  }

  return (
    <>
      <ShootEditorView
        form={form}
        shoot={shoot}
        isOwnShoot={!shoot || shoot.ownerId === user.id}
        userShootType={user.shootType}
        categories={shoot?.category ? upsertById(categories, shoot.category) : categories}
        boards={boards.filter(({ id, role }) => role !== 'viewer' || id === shoot?.boardId)}
        forecast={forecast}
        hasPastStart={hasPastStart}
        overlappingShoot={overlappingShoot}
        refusalMessage={refusal?.message}
        now={now}
        onPickLocation={() => setOpenSheet('location')}
        onCreateCategory={() => setOpenSheet('category')}
        onSave={() => submit({})}
        onSetCancelled={cancelled => submit({ cancelled })}
        onDelete={handleDelete}
        onClose={navigation.goBack}
      />
      <LocationPickerSheet
        visible={openSheet === 'location'}
        place={form.place ?? undefined}
        onSelect={form.setPlace}
        onClose={() => setOpenSheet(undefined)}
      />
      {openSheet === 'category' && (
        <CategoryEditor
          onSaved={category => form.setCategoryId(category.id)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      <DiscardChangesGuard hasChanges={form.isDirty && !exitAction} />
    </>
  );
}
