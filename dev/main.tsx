import './preview/preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '@ui/app/App';

import { createFakeServices } from './fakes/services';
import { openBrowserDatabase, openBrowserDevice } from './preview/browserDevice';
import { Preview } from './preview/Preview';
import { applyTestLogin } from './preview/testLogin';

const device = openBrowserDevice();
const services = createFakeServices(device, {
  apiBaseUrl: `${window.location.origin}/api`,
  database: await openBrowserDatabase(),
});
await applyTestLogin(services);
// Playwright reads and changes the device through this global.
Object.assign(window, { device });

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <Preview>
    <App services={services} />
  </Preview>,
);
