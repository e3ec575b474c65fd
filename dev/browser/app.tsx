import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { registerBackgroundWork } from '../../src/registerBackgroundWork';
import { fakeServices } from '../fakes';
import { connectControls } from './connectControls';
import { ControlPanel } from './ControlPanel';
import { defineServerActions } from './serverActions';

defineServerActions();
connectControls();

const services = { ...fakeServices, apiUrl: window.sunslateApiUrl };
registerBackgroundWork(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });

// The app runs in an iframe so that it measures a phone-sized window; the panel is beside it.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(<ControlPanel />);
}
