import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { openDeepLink } from '../../src/stores/deepLink.store';
import { setFontScale } from './fontScale';
import { createPreviewServices } from './standIns';

declare global {
  interface Window {
    /** Stands in for the phone opening a `salonside://` URL. */
    openDeepLink: typeof openDeepLink;
    setFontScale: typeof setFontScale;
  }
}

window.openDeepLink = openDeepLink;
window.setFontScale = setFontScale;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}
createRoot(rootElement).render(
  <App services={createPreviewServices(`${window.location.origin}/api`)} />,
);
