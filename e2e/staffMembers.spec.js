import {createAttendee, createMember, createStaff} from './support/factories';
import {expect, test} from './support/fixtures';

test('staff create the first tier, then add and invite a member', async ({db, inbox, openApp}) => {
  const page = await openApp(await createStaff(db), {path: '/staff/members'});
  await page.getByRole('button', {name: 'Add a member'}).click();
  await page.getByRole('button', {name: 'Create a tier'}).click();
  await page.getByLabel('Tier name').fill('Fellow');
  await page.getByLabel('Yearly dues (USD)').fill('180');
  await page.getByRole('button', {name: 'Add a benefit'}).click();
  await page.getByLabel('Title').fill('Partner lounges');
  await page.getByRole('button', {name: 'Save tier'}).click();

  await page.getByLabel('Full name').fill('Ines Duarte');
  await page.getByRole('textbox', {name: 'Email'}).fill('ines@example.org');
  await page.getByRole('button', {name: 'Add member'}).click();

  await expect(page.getByRole('button', {name: /Fellow.*No\. 000001/})).toBeVisible();
  await inbox.waitForMail('ines@example.org', /account is ready/);
});

test('staff find a member by number and grant a lifetime membership', async ({db, openApp}) => {
  const {membership} = await createMember(db, {expiresInDays: -90});
  const page = await openApp(await createStaff(db), {path: '/staff/members'});
  await page.getByRole('searchbox').fill(membership.memberNumber);
  await page.getByRole('button', {name: /Amara Okafor/}).click();

  await page.getByRole('button', {name: 'Change tier or expiry'}).click();
  await page.getByRole('checkbox', {name: /Lifetime membership/}).click();
  await page.getByRole('button', {name: 'Save membership'}).click();

  await expect(page.getByText('Lifetime member', {exact: true})).toBeVisible();
});

test('staff grant the staff role', async ({db, openApp}) => {
  const attendee = await createAttendee(db);
  const page = await openApp(await createStaff(db), {path: `/staff/members/${attendee.id}`});

  await page.getByRole('button', {name: /Grant staff role/}).click();
  await page.getByRole('button', {name: 'Yes, grant it'}).click();

  await expect(page.getByText('This person is on staff')).toBeVisible();
});
