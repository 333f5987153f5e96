import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createEvent,
  createPresentation,
  createSession,
  serveEvent,
} from '../../support/eventFactories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const VIEWER_PATH = '/events/event-1/presentations/presentation-1';
const EVENT_PATH = '/events/event-1/view';
const SECOND_PAGE_ROUTE = 'GET /presentations/presentation-1/pages/2';
const OFFICE_FILE = {fileExtension: 'pptx', pageCount: 0};

const environment = setUpTestEnvironment();

beforeEach(() => {
  for (const resource of ['file', 'pages/1', 'pages/2']) {
    environment.server.setResponse(`GET /presentations/presentation-1/${resource}`, 'content');
  }
});

function openPath(path, presentationOverrides) {
  serveEvent(environment.server, {
    event: createEvent({viewerState: 'registered'}),
    sessions: [createSession({presentations: [createPresentation(presentationOverrides)]})],
  });
  return renderApp(environment, {path});
}

async function downloadEvent() {
  await openPath(EVENT_PATH);
  fireEvent.press(await screen.findByText('Download for offline'));
  await screen.findByText('Available offline');
}

test('a presentation opens from the file cache the second time', async () => {
  await openPath(VIEWER_PATH);
  await screen.findByLabelText('Page 2');
  await screen.unmountAsync();

  await openPath(VIEWER_PATH);

  await screen.findByLabelText('Page 2');
  expect(environment.server.getRequests(SECOND_PAGE_ROUTE)).toHaveLength(1);
});

test('Retry completes a failed download', async () => {
  environment.server.setError(SECOND_PAGE_ROUTE, 503);
  await openPath(VIEWER_PATH);
  await screen.findByText('This didn’t load');
  environment.server.setResponse(SECOND_PAGE_ROUTE, 'content');

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
});

test('an Office file opens in the viewer where the platform renders it', async () => {
  environment.services.canDisplayOfficeFiles = true;

  await openPath(VIEWER_PATH, OFFICE_FILE);

  expect(await screen.findByTestId('document-viewer')).toBeOnTheScreen();
});

test('an Office file opens through the share sheet elsewhere', async () => {
  environment.services.canDisplayOfficeFiles = false;
  await openPath(VIEWER_PATH, OFFICE_FILE);

  fireEvent.press(await screen.findByLabelText('Open with…'));

  await waitFor(() =>
    expect(environment.services.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({fileName: 'Rates outlook.pptx'}),
    ),
  );
});

test('Download for offline states its size', async () => {
  await openPath(EVENT_PATH);

  expect(await screen.findByText('Agenda and slides · 2.4 MB')).toBeOnTheScreen();
});

test('a running download shows its progress', async () => {
  environment.server.setUnresponsive(SECOND_PAGE_ROUTE);
  await openPath(EVENT_PATH);

  fireEvent.press(await screen.findByText('Download for offline'));

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('a download is outdated after staff add a file', async () => {
  await downloadEvent();
  await screen.unmountAsync();

  await openPath(EVENT_PATH, {id: 'presentation-2'});

  expect(await screen.findByText('Update download')).toBeOnTheScreen();
});

test('removing a download deletes its files', async () => {
  await downloadEvent();
  fireEvent.press(screen.getByLabelText('Remove download'));

  fireEvent.press(await screen.findByLabelText('Remove'));

  await screen.findByText('Download for offline');
  expect(await environment.services.fileSystem.getSize('cache/user-1/events')).toBe(0);
});
