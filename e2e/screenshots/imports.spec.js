import {getButton} from '../support/accounts';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {createCsvFile} from '../support/imports';
import {holdRequests} from '../support/routes';
import {findEvent, findUser} from '../support/seed';
import {chooseFile} from '../support/staffForms';

const MEMBER_FILE = createCsvFile('members-2027.csv', [
  'First name,Last name,E-Mail,Membership level,Renewal due',
  ...Array.from({length: 1200}, (_, index) => `Zoë,Martin,zoe${index}@example.org,Fellow,1/4/2041`),
  'Ann,Lee,,Fellow,1/4/2041',
  'Ben,Ito,ben.ito@example.org,Fellow,31/02/2027',
  'Zoë,Martin,zoe94@example.org,Fellow,1/4/2041',
  'Eva,Berg,eva.berg@example.org,Emeritus,Never',
]);

test('member import', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/member-import'});
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'imports/members');

  await chooseFile(page, 'Choose a file', MEMBER_FILE);
  await page.getByRole('radio', {name: 'Day first'}).waitFor();
  await captureScreen(page, 'imports/date-order');

  await page.getByRole('radio', {name: 'Day first'}).click();
  await getButton(page, 'Download').waitFor();
  await captureScreen(page, 'imports/preview');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Apply').waitFor();
  await captureScreen(page, 'imports/columns');

  await getButton(page, 'Apply').click();
  await getButton(page, 'Import 1,201 members').waitFor();
  const releaseRequests = await holdRequests(page, '/staff/member-imports');
  await getButton(page, 'Import 1,201 members').click();
  await page.getByText('Save 1,201 members').waitFor();
  await captureScreen(page, 'imports/progress');

  releaseRequests();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'imports/result');
});

test('agenda import', async ({db, openApp}) => {
  const event = await findEvent(db, 'Annual Finance Summit');
  const path = `/staff/events/${event.id}/agenda-import`;
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path});
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'imports/agenda');

  const file = createCsvFile('Summit program, final (revised after the board meeting).csv', [
    'Talk,Start,Room',
    'Opening keynote,9:00,Main Hall',
  ]);
  await chooseFile(page, 'Choose a file', file);
  await getButton(page, 'Choose columns').waitFor();
  await captureScreen(page, 'imports/column-required');

  await chooseFile(page, 'Replace file', createCsvFile('program.csv', ['Title,Start']));
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'imports/refused');
});
