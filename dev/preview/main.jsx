import {createRoot} from 'react-dom/client';

import App from '../../App';
import {createPreviewServices} from './createPreviewServices';
import {deviceControls} from './deviceControls';

const MAX_PHONE_WIDTH = 600;

// An iframe gives modals and `useWindowDimensions` a phone-sized window.
function PhoneFrame() {
  return (
    <div className="desktop">
      <iframe className="phone-frame" title="Lapel" src={window.location.href} />
    </div>
  );
}

const root = createRoot(document.getElementById('root'));

if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<PhoneFrame />);
} else {
  window.lapelDevice = deviceControls;
  root.render(<App services={createPreviewServices()} />);
}
