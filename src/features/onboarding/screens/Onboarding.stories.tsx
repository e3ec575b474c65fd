import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import { OnboardingView } from './OnboardingScreen.view';

const meta = {
  title: 'Onboarding',
  component: OnboardingView,
  args: {
    step: 'shootType',
    shootType: 'landscape',
    isLocating: false,
    submission: idleSubmission,
    onChangeStep: noop,
    onSelectShootType: noop,
    onLocate: noop,
    onSelectPlace: noop,
    onBack: noop,
  },
} satisfies Meta<typeof OnboardingView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const ShootType: Story = {};

export const Permission: Story = { args: { step: 'permission' } };

export const Locating: Story = { args: { step: 'permission', isLocating: true } };

export const Search: Story = { args: { step: 'search' } };

export const PermissionDenied: Story = { args: { step: 'search', positionFailure: 'denied' } };

export const Disclaimer: Story = { args: { step: 'disclaimer' } };

export const SaveFailed: Story = { args: { step: 'disclaimer', submission: offlineSubmission } };
