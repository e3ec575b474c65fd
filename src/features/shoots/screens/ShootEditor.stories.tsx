import type { Meta, StoryObj } from '@storybook/react-native';
import { buildScoredForecast, FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { noop } from '../../../../dev/fixtures/noop';
import {
  categories,
  clearShoot,
  distantShoot,
  longNameBoard,
  longNameCategory,
  longNameShoot,
  ownedBoard,
  sarangkot,
  wetShoot,
} from '../../../../dev/fixtures/shoots';
import { OptionSheet } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time';
import { DeleteShootDialog } from '../components/editor/DeleteShootDialog';
import { listBoardOptions, listShootTypeOptions } from '../components/editor/fieldOptions';
import { useShootForm, type ShootForm } from '../hooks/useShootForm';
import { getBlankValues, getShootValues, type ShootFormValues } from '../shootForm';
import { ShootEditorView, type ShootEditorViewProps } from './ShootEditorScreen.view';

interface EditorStoryProps extends Omit<ShootEditorViewProps, 'form'> {
  values: ShootFormValues;
  errors?: ShootForm['errors'];
}

function EditorStory({ values: initialValues, errors = {}, ...viewProps }: EditorStoryProps) {
  return <ShootEditorView {...viewProps} form={{ ...useShootForm(initialValues), errors }} />;
}

const values = getShootValues({ ...clearShoot, shootType: 'landscape' });
const sheetProps = { visible: true, onSelect: noop, onClose: noop };

const meta: Meta<typeof EditorStory> = {
  title: 'Shoots/Editor',
  component: EditorStory,
  args: {
    values,
    isOwnShoot: true,
    userShootType: 'landscape',
    categories,
    boards: [ownedBoard],
    forecast: { scored: buildScoredForecast(), isLoading: false, isStale: false },
    now: FORECAST_NOW,
    onSetCancelled: noop,
    onClose: noop,
  },
};
export default meta;

type Story = StoryObj<typeof EditorStory>;

export const Prefilled: Story = {};
export const Blank: Story = {
  args: {
    values: { ...getBlankValues(undefined, FORECAST_NOW), shootType: 'landscape' },
    categories: [],
  },
};
export const EndBeforeStart: Story = {
  args: {
    values: { ...values, end: values.start - HOUR_MS },
    errors: { end: { type: 'custom', message: 'The end must be after the start.' } },
  },
};
export const PastStart: Story = {
  args: {
    values: { ...values, start: FORECAST_NOW - 5 * HOUR_MS, end: FORECAST_NOW - 3 * HOUR_MS },
    hasPastStart: true,
  },
};
export const Overlapping: Story = {
  args: { overlappingShoot: { ...clearShoot, title: longNameShoot.title } },
};
export const WetDay: Story = { args: { shoot: wetShoot, values: getShootValues(wetShoot) } };
export const MonthsAwayInAnotherZone: Story = {
  args: {
    shoot: distantShoot,
    values: {
      ...getShootValues(distantShoot),
      place: sarangkot,
    },
  },
};
export const LoadingForecast: Story = { args: { forecast: { isLoading: true, isStale: false } } };
export const RefusedWithoutForecast: Story = {
  args: {
    shoot: clearShoot,
    values: { ...values, categoryId: 'deleted' },
    forecast: { isLoading: false, isStale: false },
    refusalMessage: 'This category no longer exists.',
  },
};
export const LongNames: Story = {
  args: {
    shoot: longNameShoot,
    values: getShootValues(longNameShoot),
    categories: [longNameCategory],
    boards: [longNameBoard],
  },
};
export const ShootTypePicker: Story = {
  render: () => (
    <OptionSheet
      {...sheetProps}
      title="Score for"
      options={listShootTypeOptions('landscape')}
      value="landscape"
    />
  ),
};
export const BoardPicker: Story = {
  render: () => (
    <OptionSheet
      {...sheetProps}
      title="Board"
      options={listBoardOptions([ownedBoard, longNameBoard])}
      value={ownedBoard.id}
    />
  ),
};
export const DeleteConfirmation: Story = {
  render: () => <DeleteShootDialog shoot={longNameShoot} onConfirm={noop} onCancel={noop} />,
};
