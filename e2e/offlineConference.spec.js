import {getButton, openMeTab} from './support/accounts';
import {createSession, uploadPdf} from './support/agenda';
import {goOffline, goOnline, launchApp, scanQrCode} from './support/device';
import {createEvent, createMember, createStaff, createTicket} from './support/factories';
import {expect, test} from './support/fixtures';

/** Creates an event that has just started, with a ticket and a starred session for `user`. */
async function createConference(db, user) {
  const event = await createEvent(db, {startsAt: new Date()});
  const session = await createSession(db, event);
  await createTicket(db, user, event);
  await db.insertRow('session_stars', {userId: user.id, sessionId: session.id});
  return {event, session};
}

function getImage(page, name) {
  return page.getByRole('img', {name});
}

test('a conference day works from a cold start with no network', async ({
  createApiClient,
  db,
  openApp,
  page: blankPage,
}) => {
  const member = await createMember(db);
  const contact = await createMember(db, {name: 'Tomás Reyes'});
  const {event, session} = await createConference(db, member);
  await uploadPdf(blankPage, await createApiClient(await createStaff(db)), session);
  const contactPage = await openApp(contact, {path: '/me/card'});
  const page = await openApp(member, {path: `/events/${event.id}/view`});
  await getButton(page, /Download for offline/).click();
  await page.getByText('Available offline').waitFor();

  await goOffline(page);
  await launchApp(page);

  await test.step('ticket', async () => {
    await getButton(page, 'Show ticket').click();
    await expect(getImage(page, `Ticket QR code for ${member.name}`)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('business card', async () => {
    await getButton(page, 'My card').click();
    await expect(getImage(page, 'Business card QR code')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('My agenda and a presentation', async () => {
    await getButton(page, 'My agenda').click();
    await getButton(page, 'Slides').click();
    await expect(getImage(page, 'Page 1')).toHaveJSProperty('naturalWidth', 1600);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
  });

  await test.step('card scan', async () => {
    await getButton(page, 'Scan a card').click();
    await scanQrCode(page, getImage(contactPage, 'Business card QR code'));
    await expect(page.getByText('Card saved')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('membership card', async () => {
    await openMeTab(page);
    await getButton(page, new RegExp(member.membership.memberNumber)).click();
    await expect(page.getByLabel('Membership QR code')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('contact after reconnection', async () => {
    await goOnline(page);
    await page.getByRole('tab', {name: 'Network'}).click();
    await expect(page.getByRole('button', {name: contact.name})).toBeVisible();
  });
});
