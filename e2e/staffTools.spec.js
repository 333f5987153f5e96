import {createSession} from './support/agenda';
import {createEvent, createMember, createStaff, createTicket} from './support/factories';
import {expect, test} from './support/fixtures';
import {chooseFile, createImageFile, pickDateTime, selectOption} from './support/staffForms';

test('the checklist leads staff to name the organization', async ({db, openApp}) => {
  const page = await openApp(await createStaff(db), {path: '/staff'});

  await page.getByRole('button', {name: 'Set your name'}).click();
  await page.getByRole('button', {name: 'Add logo'}).click();
  await chooseFile(page, 'Choose from library', await createImageFile(page));
  await page.getByRole('button', {name: 'Change logo'}).waitFor();
  await page.getByLabel('Organization name').fill('Guild of Actuaries');
  await selectOption(page, 'Time zone', 'Oslo');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('1 of 7 done')).toBeVisible();
  expect(await db.query('SELECT * FROM organization')).toMatchObject([
    {name: 'Guild of Actuaries', timezone: 'Europe/Oslo', logoImageId: expect.any(String)},
  ]);
});

test('staff publish an event that a member can register for', async ({db, openApp}) => {
  const page = await openApp(await createStaff(db), {path: '/staff/events'});

  await page.getByRole('button', {name: 'Create an event'}).click();
  await page.getByLabel('Title').fill('Spring Forum');
  await pickDateTime(page, 'Starts', '2090-04-02T09:00');
  await selectOption(page, 'Time zone', 'Chicago');
  await page.getByLabel('Venue').fill('The Exchange');
  await page.getByRole('button', {name: 'Save draft'}).click();
  await page.getByRole('button', {name: 'Add a ticket type'}).click();
  await page.getByLabel('Ticket name').fill('Standard pass');
  await page.getByLabel('Price').fill('45');
  await page.getByLabel('Number of seats').fill('80');
  await page.getByRole('button', {name: 'Save ticket type'}).click();
  await page.getByRole('button', {name: 'Publish event'}).click();
  await page.getByRole('button', {name: 'Publish now'}).click();
  await page.getByText('Event published').waitFor();

  const [event] = await db.query('SELECT id FROM events');
  const memberPage = await openApp(await createMember(db), {path: `/events/${event.id}/view`});
  await expect(memberPage.getByRole('button', {name: '9:00 AM – 10:00 AM CDT'})).toBeVisible();
  await expect(memberPage.getByRole('button', {name: 'Register'})).toBeEnabled();
});

test('a ticket holder is mailed a changed venue', async ({db, inbox, openApp}) => {
  const [event, member] = [await createEvent(db), await createMember(db)];
  await createTicket(db, member, event);
  const page = await openApp(await createStaff(db), {path: `/staff/events/${event.id}`});

  await page.getByRole('button', {name: 'Edit details'}).click();
  await page.getByLabel('Venue').fill('The Exchange');
  await page.getByRole('button', {name: 'Save changes'}).click();

  const mail = await inbox.waitForMail(member.email, /New venue/);
  expect(mail.text).toContain('The Exchange');
});

test('an uploaded presentation opens in the viewer', async ({db, openApp}) => {
  const session = await createSession(db, await createEvent(db));
  const path = `/staff/events/${session.eventId}/sessions`;
  const page = await openApp(await createStaff(db), {path});

  await page.getByRole('button', {name: 'Presentations for'}).click();
  await chooseFile(page, 'Choose a file', await createImageFile(page, 'Floor_plan.png'));
  await page.getByRole('button', {name: 'Upload'}).click();
  await page.getByRole('button', {name: /^Floor plan/}).click();

  await expect(page.getByRole('img', {name: 'Page 1'})).toBeVisible();
});

test('a formatted newsletter reaches a member by mail', async ({db, inbox, openApp}) => {
  const member = await createMember(db);
  const page = await openApp(await createStaff(db), {path: '/staff'});
  const textInput = page.getByRole('textbox', {name: 'Text'});

  await page.getByRole('button', {name: 'Create'}).click();
  await page.getByRole('button', {name: 'New newsletter'}).click();
  await page.getByLabel('Title').fill('Spring letter');
  await textInput.fill('Vote by Friday');
  await textInput.press('Shift+Home');
  await page.getByRole('button', {name: 'Bold'}).click();
  await textInput.press('End');
  await page.getByRole('button', {name: 'Image'}).click();
  await chooseFile(page, 'Choose from library', await createImageFile(page));
  await expect(textInput).toHaveValue(/images/);
  await page.getByRole('button', {name: 'Publish'}).click();
  await page.getByRole('checkbox', {name: 'Also send by email'}).click();
  await page.getByRole('button', {name: 'Publish post'}).click();
  await page.getByRole('heading', {name: 'Staff tools'}).waitFor();

  const mail = await inbox.waitForMail(member.email, /Spring letter/);
  expect(mail.html).toMatch(/<strong>Vote by Friday<\/strong>.*<img /s);
});
