import {createRoot} from 'react-dom/client';

import App from '../../App';
import {createPreviewServices} from './createPreviewServices';
import DesktopPreview from './DesktopPreview';
import {deviceControls} from './deviceControls';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root'));

if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<DesktopPreview />);
} else {
  window.lapelDevice = deviceControls;
  root.render(<App services={createPreviewServices()} />);
}
