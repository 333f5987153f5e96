import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';

test('member list and the form for a new member', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/members'});
  await page.getByRole('button', {name: /Amara Okafor/}).waitFor();
  await captureScreen(page, 'staff-members/list');

  await page.getByRole('button', {name: 'Add a member'}).click();
  await page.getByLabel('Full name').waitFor();
  await captureScreen(page, 'staff-members/add');
});

test('members in grace', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff'});
  await page.getByRole('button', {name: 'in grace'}).click();
  await page.getByRole('button', {name: 'Carlos Mendoza'}).waitFor();
  await captureScreen(page, 'staff-members/list-grace');
});

test('active member', async ({db, openApp}) => {
  const path = `/staff/members/${(await findUser(db, 'Amara Okafor')).id}`;
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path});
  await page.getByRole('button', {name: 'Record a payment'}).waitFor();
  await captureScreen(page, 'staff-members/detail');
});

test('member with an open invoice, and the payment form', async ({db, openApp}) => {
  const path = `/staff/members/${(await findUser(db, 'Owen Gallagher')).id}`;
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path});
  const paymentRow = page.getByRole('button', {name: 'Mark invoice received'});
  await paymentRow.waitFor();
  await captureScreen(page, 'staff-members/detail-invoiced');

  await paymentRow.click();
  await page.getByLabel('Amount (USD)').waitFor();
  await captureScreen(page, 'staff-members/record-payment');
});

test('tier list and editor', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/tiers'});
  const tierRow = page.getByRole('button', {name: /Fellow/});
  await tierRow.waitFor();
  await captureScreen(page, 'staff-members/tiers');

  await tierRow.click();
  await page.getByLabel('Tier name').waitFor();
  await captureScreen(page, 'staff-members/tier-editor');
});

test('audit log', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/audit-log'});
  await page.getByText('Removed the staff role').waitFor();
  await captureScreen(page, 'staff-members/audit-log');
});
