import {useEffect, useRef, useState} from 'react';

import accounts from '../accounts.json';

const LOG_POLL_INTERVAL_MS = 500;

/** Returns the latest entry of each kind in `deviceLog`, as `[label, text]` pairs. */
function listLatestOutputs(log) {
  return Object.entries({
    Shared: log.sharedLinks.at(-1)?.url,
    Opened: log.openedUrls.at(-1),
    Map: log.openedMaps.at(-1)?.name,
    Contact: log.savedContacts.at(-1)?.name,
    Alert: log.displayedNotifications.at(-1)?.title,
  }).filter(([, text]) => text);
}

/** An iframe gives modals and `useWindowDimensions` a phone-sized window. */
export default function DesktopPreview() {
  const frameRef = useRef(null);
  const [outputs, setOutputs] = useState([]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const device = frameRef.current.contentWindow.lapelDevice;
      setOutputs(device ? listLatestOutputs(device.log) : []);
    }, LOG_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function openLink(formData) {
    frameRef.current.contentWindow.lapelDevice.openLink(formData.get('url'));
  }

  return (
    <div className="desktop">
      <iframe ref={frameRef} className="phone-frame" title="Lapel" src={window.location.href} />
      <aside className="guide">
        <h1>Lapel</h1>
        <p>The phone app in a browser, with the real server and sample data.</p>

        <h2>Sign in as</h2>
        <table>
          <tbody>
            {accounts.map(({email, password, description}) => (
              <tr key={email}>
                <th>{description}</th>
                <td>{email}</td>
                <td>{password}</td>
              </tr>
            ))}
          </tbody>
        </table>

        <h2>Pay and scan</h2>
        <p>
          The card <b>4242 4242 4242 4242</b> is always approved. To scan, click the viewfinder and
          choose a picture of a QR code.
        </p>

        <h2>Open a link</h2>
        <p>
          Sign-in links, tickets and newsletters arrive in the{' '}
          <a href={import.meta.env.VITE_INBOX_URL} target="_blank" rel="noreferrer">
            mail inbox
          </a>
          .
        </p>
        <form action={openLink}>
          <input name="url" type="url" aria-label="Link" placeholder="Paste a link" required />
          <button>Open in the app</button>
        </form>

        <h2>Handed to the phone</h2>
        {outputs.map(([label, text]) => (
          <p key={label}>
            <b>{label}:</b> {text}
          </p>
        ))}
        {outputs.length === 0 && <p>Shared links, maps, saved contacts and alerts show here.</p>}
      </aside>
    </div>
  );
}
