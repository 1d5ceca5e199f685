import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createBrowserDeviceServices } from './browser/deviceServices';

const deviceName =
  new URLSearchParams(location.search).get('device') ?? 'riverside';

createRoot(document.getElementById('root')!).render(
  <App services={await createBrowserDeviceServices(deviceName)} />,
);
