import {act, screen, waitFor} from '@testing-library/react-native';

import {PICKED_DOCUMENT} from '../../standIns/createTestServices';
import {pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const ROUTE = 'POST /staff/member-imports';
const REPORT = {
  createdCount: 4702,
  updatedCount: 213,
  unchangedCount: 0,
  rowErrors: [{rowNumber: 2040, message: '“31/02/2027” isn’t a date'}],
  notes: [],
  layout: {
    columns: [
      {name: 'E-Mail', sampleValue: 'zoe@example.org'},
      {name: 'company', sampleValue: 'yes'},
    ],
    fields: [
      {name: 'email', label: 'Email', isRequired: true, columnName: 'E-Mail'},
      {name: 'company', label: 'Company', isRequired: false, columnName: 'company'},
    ],
  },
};
const environment = setUpTestEnvironment();

async function chooseFile() {
  await renderApp(environment, {path: '/staff/member-import'});
  await pressControl('Choose a file');
}

async function previewFile(overrides) {
  environment.server.setResponse(ROUTE, {...REPORT, ...overrides});
  await chooseFile();
  await screen.findByText('Columns');
}

/** Starts the import. Resolves, once the server has the file, with a function that responds. */
async function startHeldImport() {
  let sendResponse;
  const reply = new Promise(resolve => {
    sendResponse = () => resolve({body: REPORT});
  });
  environment.server.setHandler(ROUTE, () => reply);
  await pressControl('Import 4,915 members');
  await waitForRequestBody(environment.server, ROUTE, 1);
  return sendResponse;
}

function setPickedFileSize(megabytes) {
  const file = {...PICKED_DOCUMENT, size: megabytes * 2 ** 20};
  environment.services.documentPicker.pickDocument.mockResolvedValue({status: 'picked', file});
}

afterEach(() => jest.useRealTimers());

test('a chosen file is previewed with a dry run', async () => {
  await previewFile();

  expect(screen.getByText('4,916 rows · Nothing is saved yet')).toBeOnTheScreen();
  expect(screen.getByText('Row 2,040')).toBeOnTheScreen();
  expect(await waitForRequestBody(environment.server, ROUTE)).toContain('dryRun');
});

test('the import uses the corrected mapping', async () => {
  await previewFile();

  await pressControl('Edit');
  await pressControl('Company, company');
  await pressControl('Don’t import', 'radio');
  await pressControl('Apply');
  await pressControl('Import 4,915 members');

  await screen.findByText('4,915 members imported');
  const body = await waitForRequestBody(environment.server, ROUTE, 2);
  expect(body).toContain('{"email":"E-Mail","company":""}');
  expect(body).not.toContain('dryRun');
});

test('Download shares every row that needs a fix, also those not listed', async () => {
  const rowErrors = Array.from({length: 25}, (_, index) => ({
    rowNumber: index + 2,
    message: 'A "B"',
  }));
  const {fileSystem, share} = environment.services;
  await previewFile({rowErrors});

  await pressControl('Download');

  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  expect(fileSystem.writeTextFile).toHaveBeenCalledWith(
    expect.stringContaining('rows-to-fix.csv'),
    expect.stringContaining('26,"A ""B"""\r\n'),
  );
});

test('a running import names its steps with their row counts', async () => {
  await previewFile();

  await startHeldImport();

  await screen.findByText(/^In progress/);
  expect(screen.getByText('Check 4,916 rows')).toBeOnTheScreen();
  expect(screen.getByText('Save 4,915 members')).toBeOnTheScreen();
});

test('the largest file can take half an hour on a slow connection', async () => {
  setPickedFileSize(50);
  await previewFile();
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setInterval', 'clearInterval'],
  });
  const sendResponse = await startHeldImport();

  await act(() => jest.advanceTimersByTimeAsync(30 * 60_000));
  sendResponse();

  expect(await screen.findByText('4,915 members imported')).toBeOnTheScreen();
});

test('an import that outlasts its screen reports its result', async () => {
  await previewFile();
  const sendResponse = await startHeldImport();
  await pressControl('Back');

  sendResponse();

  expect(await screen.findByText('4,915 members imported')).toBeOnTheScreen();
});

test('a failed import keeps the preview for another try', async () => {
  await previewFile();
  environment.server.setError(ROUTE, 503, {message: 'The server is busy.'});

  await pressControl('Import 4,915 members');

  expect(await screen.findByText('The server is busy.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 4,915 members'})).toBeEnabled();
});

test('a failed preview is retried without choosing the file again', async () => {
  environment.server.setError(ROUTE, 503);
  await chooseFile();
  await screen.findByText('Retry');
  environment.server.setResponse(ROUTE, REPORT);

  await pressControl('Retry');

  expect(await screen.findByText('4,702 new')).toBeOnTheScreen();
});

test('a file over the limit is not uploaded', async () => {
  setPickedFileSize(51);

  await chooseFile();

  expect(await screen.findByText('That’s too large. The limit is 50 MB.')).toBeOnTheScreen();
  expect(environment.server.getRequests(ROUTE)).toEqual([]);
});
