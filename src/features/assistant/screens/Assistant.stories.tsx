import type { Meta, StoryObj } from '@storybook/react-native';
import { buildExchange, buildReply, weekendReply } from '../../../../dev/fixtures/assistant';
import { FORECAST_NOW, FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { DAY_MS } from '../../../domain/time';
import { ClearChatDialog } from '../components/ClearChatDialog';
import { AssistantView } from './AssistantScreen.view';

const allowance = { remainingCount: 3, limit: 5, resetsAt: '2027-10-13T00:00:00Z' };
const sunset = buildExchange('When is sunset?', { reply: buildReply() });
const weekend = buildExchange('Saturday or Sunday?', { reply: weekendReply });

const meta: Meta<typeof AssistantView> = {
  title: 'Assistant/Chat',
  component: AssistantView,
  args: {
    placeName: FORECAST_PLACE.name,
    isPlaceLoading: false,
    exchanges: [sunset, weekend],
    allowance,
    draft: '',
    now: FORECAST_NOW,
    isOnline: true,
    onChangeDraft: noop,
    onAsk: noop,
    onRetry: noop,
    onPlan: noop,
    onOpenShoot: noop,
    onChoosePlace: noop,
    onClear: noop,
    onUpgrade: noop,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof AssistantView>;

export const Answers: Story = {};
export const Empty: Story = {
  args: { exchanges: [], allowance: { ...allowance, remainingCount: 5 } },
};
export const Sending: Story = { args: { exchanges: [sunset, buildExchange('And tomorrow?')] } };
export const Failed: Story = {
  args: {
    exchanges: [
      sunset,
      buildExchange('And tomorrow?', {
        errorMessage: 'The server took too long to answer. Try again.',
      }),
    ],
  },
};
export const ShootAndOutOfScope: Story = {
  args: {
    exchanges: [
      buildExchange('How is my shoot on Friday?', {
        reply: buildReply({
          text: '“Lookbook” (Baker Beach, 2 – 4 PM on Fri, Oct 15) scores 83 with no warnings.',
          shoots: [{ id: 'lookbook', title: 'Lookbook' }],
        }),
      }),
      buildExchange('Which lens should I bring?', {
        reply: buildReply({
          text: "I can't answer that. Ask me when or where to shoot, or about rain, wind, cloud, temperature, light, the night sky or your shoots.",
          suggestions: ['When should I shoot tomorrow?', 'When is golden hour?'],
        }),
      }),
    ],
  },
};
export const BeyondForecast: Story = {
  args: {
    exchanges: [
      buildExchange('When is the next Milky Way night?', {
        reply: {
          ...buildReply(),
          text: "At Baker Beach, the next Milky Way window is 3:05 – 5:10 AM on Sat, Mar 4, with the core up in moonless darkness. There's no forecast for it yet.",
          windows: [
            { place: FORECAST_PLACE, start: '2028-03-04T11:05:00Z', end: '2028-03-04T13:10:00Z' },
          ],
        },
      }),
    ],
  },
};
export const FreeLimit: Story = { args: { allowance: { ...allowance, remainingCount: 0 } } };
export const ProLimit: Story = {
  args: { allowance: { ...allowance, remainingCount: 0, limit: 100 }, onUpgrade: undefined },
};
export const OfflineDaysLater: Story = {
  args: { isOnline: false, now: FORECAST_NOW + 6 * DAY_MS },
};
export const LongNames: Story = {
  args: {
    placeName: LONG_TEXT.placeName,
    exchanges: [
      buildExchange('When should I move the spring campaign to?', {
        reply: buildReply({
          text: `The best window at ${LONG_TEXT.placeName} is 11 AM – 1 PM on Sat, Oct 16.`,
          windows: [
            {
              place: { ...FORECAST_PLACE, name: LONG_TEXT.placeName, timezone: 'America/Denver' },
              start: '2027-10-16T17:00:00Z',
              end: '2027-10-16T19:00:00Z',
              peakScore: 100,
            },
          ],
          shoots: [{ id: 'campaign', title: LONG_TEXT.shootTitle }],
        }),
      }),
    ],
  },
};
export const QuestionTooLong: Story = { args: { draft: 'Will it rain? '.repeat(40) } };
export const ConfirmClear: Story = {
  render: args => (
    <>
      <AssistantView {...args} />
      <ClearChatDialog visible onConfirm={noop} onCancel={noop} />
    </>
  ),
};
export const Loading: Story = { args: { placeName: undefined, isPlaceLoading: true } };
export const NoPlace: Story = { args: { placeName: undefined } };
