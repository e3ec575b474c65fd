import { AxiosError } from 'axios';
import { httpClient } from '../../src/api/httpClient';
import { useActivityStore, useControlStore } from '../controls';
import { actionDefinitions, controlDefinitions } from '../controls/registry';
import { networkControl } from '../fakes/connectivity';
import { openLink } from '../fakes/incomingLinks';
import { CONTROLS_STORAGE_KEY, type PreviewBridge } from './bridge';

const previewBridge: PreviewBridge = {
  setControl(label, option) {
    if (!controlDefinitions.find(control => control.label === label)?.options.includes(option)) {
      throw new Error(`No control has label "${label}" and option "${option}".`);
    }
    useControlStore.setState({ [label]: option });
  },
  async runAction(label) {
    const action = actionDefinitions.find(definition => definition.label === label);
    if (!action) {
      throw new Error(`No action has label "${label}".`);
    }
    await action.run();
  },
  openLink,
  getActivities: () => useActivityStore.getState().activities,
};

/** Keeps the controls across reloads, applies the Network control, and exposes the test bridge. */
export function connectControls(): void {
  useControlStore.setState(JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}'));
  useControlStore.subscribe(values =>
    localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(values)),
  );
  httpClient.interceptors.request.use(request => {
    if (networkControl.getValue() === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
  window.sunslatePreview = previewBridge;
}
