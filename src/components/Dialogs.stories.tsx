import type { Meta, StoryObj } from '@storybook/react-native';
import { z } from 'zod';
import { LONG_TEXT } from '../../dev/fixtures/longText';
import { noop } from '../../dev/fixtures/noop';
import { ConfirmRequestDialog } from './ConfirmRequestDialog';
import { DateTimeSheet } from './DateTimeSheet';
import { DiscardChangesDialog } from './DiscardChangesGuard';
import { TextFieldDialog } from './TextFieldDialog';
import { Text } from './ui';

export default { title: 'Components/Dialogs' } satisfies Meta;

export const ConfirmRequest: StoryObj = {
  render: () => (
    <ConfirmRequestDialog
      title={`Delete “${LONG_TEXT.boardName}”?`}
      message="Each shoot on it becomes a personal shoot of its owner."
      confirmLabel="Delete board"
      onConfirm={async () => {}}
      onClose={noop}
    />
  ),
};

export const TextField: StoryObj = {
  render: () => (
    <TextFieldDialog
      title="Rename location"
      confirmLabel="Save"
      field={{ name: 'name', label: 'Name' }}
      schema={z.object({ name: z.string() })}
      initialValues={{ name: LONG_TEXT.placeName }}
      onSubmit={async () => {}}
      onCancel={noop}
    />
  ),
};

export const DiscardChanges: StoryObj = {
  render: () => <DiscardChangesDialog onConfirm={noop} onCancel={noop} />,
};

/** The input is the platform's own, so a line of text takes its place. */
export const DateTime: StoryObj = {
  render: () => (
    <DateTimeSheet
      visible
      title="Start"
      value={Date.UTC(2027, 9, 12, 17)}
      timezone="UTC"
      renderInput={() => <Text variant="title">Tue, Oct 12, 5:00 PM</Text>}
      onConfirm={noop}
      onCancel={noop}
    />
  ),
};
