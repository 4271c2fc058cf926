import './preview/preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '@ui/app/App';

import { createFakeServices } from './fakes/services';
import { fakeSocialSignIn } from './preview/AccountChooser';
import { openBrowserDatabase, openBrowserDevice } from './preview/browserDevice';
import { API_BASE_URL } from './preview/devApi';
import { Preview } from './preview/Preview';
import { applyTestLogin } from './preview/testLogin';

const device = openBrowserDevice();
const services = createFakeServices(device, {
  apiBaseUrl: API_BASE_URL,
  database: await openBrowserDatabase(),
  socialSignIn: fakeSocialSignIn,
});
await applyTestLogin(services);
// Playwright reads and changes the device through this global.
Object.assign(window, { device });

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <Preview device={device}>
    <App services={services} />
  </Preview>,
);
