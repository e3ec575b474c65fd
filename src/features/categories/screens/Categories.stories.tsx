import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { categories, couplesCategory, longNameCategory } from '../../../../dev/fixtures/shoots';
import { CategorySheet } from '../components/CategorySheet';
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
        submission={{ isPending: false, async submit() {} }}
        onClose={args.onBack}
      />
    </>
  ),
};
export const LongName: Story = { args: { categories: [longNameCategory, ...categories] } };
