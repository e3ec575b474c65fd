import Aperture from 'lucide-react-native/icons/aperture';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { Board, Category, Shoot, ShootType } from '../../../api/generated';
import { FailureBanner } from '../../../components/FailureBanner';
import {
  Button,
  FormTextField,
  ListGroup,
  PressableField,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import { CategoryField } from '../components/editor/CategoryField';
import { DayScoresCard, type EditorForecast } from '../components/editor/DayScoresCard';
import { listBoardOptions, listShootTypeOptions } from '../components/editor/fieldOptions';
import { OptionField } from '../components/editor/OptionField';
import { ScheduleFields } from '../components/editor/ScheduleFields';
import { ShootLifecycleRows } from '../components/editor/ShootLifecycleRows';
import { ShootNotificationToggles } from '../components/ShootNotificationToggles';
import type { ShootForm } from '../hooks/useShootForm';

export interface ShootEditorViewProps {
  form: ShootForm;
  /** Undefined for a new shoot. */
  shoot?: Shoot;
  isOwnShoot: boolean;
  userShootType: ShootType;
  categories: Category[];
  /** The boards that the shoot can be on. */
  boards: Board[];
  forecast: EditorForecast;
  hasPastStart: boolean;
  overlappingShoot?: Shoot;
  /** Why the server refused the previous edit of the shoot. */
  refusalMessage?: string;
  now: number;
  onPickLocation: () => void;
  onCreateCategory: () => void;
  onSave: () => void;
  onSetCancelled: (cancelled: boolean) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ShootEditorView({
  form,
  shoot,
  isOwnShoot,
  userShootType,
  categories,
  boards,
  forecast,
  hasPastStart,
  overlappingShoot,
  refusalMessage,
  now,
  onPickLocation,
  onCreateCategory,
  onSave,
  onSetCancelled,
  onDelete,
  onClose,
}: ShootEditorViewProps) {
  const { control } = form;
  return (
    <Screen
      header={<ScreenHeader title={shoot ? 'Edit Shoot' : 'New Shoot'} onClose={onClose} />}
      footer={<Button label={hasPastStart ? 'Save as done' : 'Save'} onPress={onSave} />}
    >
      <FailureBanner title="Not saved" message={refusalMessage} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Client or subject"
        returnKeyType="done"
      />
      <CategoryField
        control={control}
        categories={categories}
        onCreateCategory={onCreateCategory}
      />
      <PressableField
        label="Location"
        value={form.place?.name}
        placeholder="Choose a location"
        icon={MapPin}
        error={form.errors.place?.message}
        onPress={onPickLocation}
      />
      <ScheduleFields
        form={form}
        hasPastStart={hasPastStart}
        overlappingShoot={overlappingShoot}
        now={now}
      />
      {form.place && form.range.start >= now && (
        <DayScoresCard
          forecast={forecast}
          range={form.range}
          now={now}
          onSelectRange={form.setRange}
        />
      )}
      <ShootNotificationToggles values={form.notifications} onChange={form.setNotification} />
      <ListGroup>
        <OptionField
          control={control}
          name="shootType"
          title="Score for"
          icon={Aperture}
          options={listShootTypeOptions(isOwnShoot ? userShootType : undefined)}
        />
        {(boards.length > 0 || shoot?.boardId) && (
          <OptionField
            control={control}
            name="boardId"
            title="Board"
            icon={Users}
            readOnly={!isOwnShoot}
            options={listBoardOptions(boards)}
          />
        )}
      </ListGroup>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Parking, permits, shot list"
        multiline
      />
      {shoot && (
        <ShootLifecycleRows shoot={shoot} onSetCancelled={onSetCancelled} onDelete={onDelete} />
      )}
    </Screen>
  );
}
