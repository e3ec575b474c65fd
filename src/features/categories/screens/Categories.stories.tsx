import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { categories, couplesCategory, longNameCategory } from '../../../../dev/fixtures/shoots';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import { CategorySheet } from '../components/CategorySheet';
import { DeleteCategoryDialog } from '../components/DeleteCategoryDialog';
import { CategoriesView } from './CategoriesScreen.view';

const meta: Meta<typeof CategoriesView> = {
  title: 'Shoots/Categories',
  component: CategoriesView,
  args: { categories, categoryLimit: 5, isOnline: true, onRetry: noop, onBack: noop },
};
export default meta;

type Story = StoryObj<typeof CategoriesView>;

export const List: Story = {};
export const Empty: Story = { args: { categories: [] } };
export const Loading: Story = { args: { categories: undefined } };
export const Offline: Story = { args: { isOnline: false } };
export const Failed: Story = {
  args: { categories: undefined, errorMessage: 'The server took too long to answer. Try again.' },
};
export const Editing: Story = {
  render: args => (
    <>
      <CategoriesView {...args} />
      <CategorySheet
        title="Edit category"
        initialValues={couplesCategory}
        submission={idleSubmission}
        onClose={args.onBack}
      />
    </>
  ),
};
export const CreationFailed: Story = {
  render: () => (
    <CategorySheet
      title="New category"
      initialValues={{ ...couplesCategory, name: '' }}
      submission={offlineSubmission}
      onClose={noop}
    />
  ),
};
export const DeleteConfirmation: Story = {
  render: () => <DeleteCategoryDialog category={longNameCategory} onClose={noop} />,
};
export const LongName: Story = { args: { categories: [longNameCategory, ...categories] } };
