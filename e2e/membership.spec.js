import {goOffline, launchApp} from './support/device';
import {
  createAttendee,
  createMember,
  createStaff,
  createTier,
  getDateInDays,
  getInstantInDays,
} from './support/factories';
import {expect, test} from './support/fixtures';
import {APPROVED_CARD, DECLINED_CARD, payByCard} from './support/payment';

const MEMBERSHIP_LINK = {path: '/membership'};

function getCard(page) {
  return page.getByRole('button', {name: /Membership QR code/});
}

async function openDirectory(page) {
  await page.getByRole('tab', {name: 'Network'}).click();
  await page.getByRole('tab', {name: 'Directory'}).click();
}

test('acceptance check 10: a renewal moves the expiry one year on', async ({db, openApp}) => {
  const page = await openApp(await createMember(db, {expiresInDays: 20}));
  const [{expectedDate}] = await db.query(
    `SELECT to_char(expiry_date + interval '1 year', 'Mon FMDD, YYYY') AS expected_date
     FROM memberships`,
  );
  await page.getByRole('button', {name: /Renew your membership/}).click();

  await page.getByRole('button', {name: 'Renew · $180'}).click();
  await payByCard(page, APPROVED_CARD);

  await expect(getCard(page)).toContainText(`Valid through ${expectedDate}`);
  await expect(getCard(page)).toContainText('Active');
});

test('acceptance check 11: day 31 expires the card and the directory entry', async ({
  db,
  openApp,
}) => {
  const member = await createMember(db, {expiresInDays: -30});
  const viewerPage = await openApp(await createMember(db, {name: 'Tomás Reyes'}));
  const directoryEntry = viewerPage.getByText(member.name);
  await createMember(db, {name: 'Ben Adeyemi'});
  await openDirectory(viewerPage);
  await directoryEntry.waitFor();

  await db.query('UPDATE memberships SET expiry_date = $1 WHERE user_id = $2', [
    getDateInDays(-31),
    member.id,
  ]);
  await launchApp(viewerPage);
  await openDirectory(viewerPage);

  await expect(viewerPage.getByText('Ben Adeyemi')).toBeVisible();
  await expect(directoryEntry).toBeHidden();
  await expect(
    getCard(await openApp(member, MEMBERSHIP_LINK)).getByText('Expired', {exact: true}),
  ).toBeVisible();
});

test('a card that was never opened shows offline, and expires there', async ({db, openApp}) => {
  const page = await openApp(await createMember(db, {expiresInDays: 20}));
  await page.getByRole('button', {name: /Renew your membership/}).waitFor();

  await goOffline(page);
  await page.clock.setSystemTime(getInstantInDays(51));
  await launchApp(page, MEMBERSHIP_LINK);

  await expect(getCard(page).getByText('Expired', {exact: true})).toBeVisible();
});

test('an attendee joins after a declined card, and opens the receipt', async ({db, openApp}) => {
  await createTier(db, {name: 'Fellow'});
  const page = await openApp(await createAttendee(db), MEMBERSHIP_LINK);
  await page.getByRole('button', {name: 'Join · $180'}).click();
  await payByCard(page, DECLINED_CARD);
  await page.getByText(/card was declined/).waitFor();

  await payByCard(page, APPROVED_CARD);
  await page.getByRole('button', {name: /Receipt/}).click();

  await expect(page.getByText('Membership dues: Fellow')).toBeVisible();
});

test('a member renews into another tier', async ({db, openApp}) => {
  await createTier(db, {name: 'Retired', priceCents: 4000});
  const page = await openApp(await createMember(db, {expiresInDays: -5}), MEMBERSHIP_LINK);
  await page.getByRole('button', {name: 'Choose another tier'}).click();

  await page.getByRole('radio', {name: /Retired/}).click();
  await page.getByRole('button', {name: 'Renew · $40'}).click();
  await payByCard(page, APPROVED_CARD);

  await expect(getCard(page)).toContainText('Retired');
});

test('an invoiced membership becomes active when staff mark it received', async ({db, openApp}) => {
  await db.query("UPDATE organization SET payment_instructions = 'Transfer to Keel Bank.'");
  await createTier(db);
  const attendee = await createAttendee(db);
  const page = await openApp(attendee, MEMBERSHIP_LINK);
  await page.getByRole('button', {name: 'Join · $180'}).click();
  await page.getByRole('button', {name: 'Pay by invoice'}).click();
  await page.getByText('Transfer to Keel Bank.').waitFor();

  const staffPage = await openApp(await createStaff(db), {path: `/staff/members/${attendee.id}`});
  await staffPage.getByRole('button', {name: 'Mark invoice received'}).click();
  await staffPage.getByRole('button', {name: 'Record payment'}).click();
  await staffPage.getByText('Payment recorded').waitFor();
  await launchApp(page, MEMBERSHIP_LINK);

  await expect(getCard(page)).toContainText('Active');
});
