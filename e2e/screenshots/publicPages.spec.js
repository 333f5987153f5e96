import {getButton, waitForChallenge} from '../support/accounts';
import {captureDocument} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findEvent, findUser} from '../support/seed';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const LONG_NAME = 'María Alejandra Fernández de Córdoba y Montgomery-Richardson';

async function capturePage(page, path, name) {
  await page.goto(path);
  await captureDocument(page, `pages/${name}`);
}

test('pages without parameters, and wrong links', async ({page}) => {
  await capturePage(page, '/', 'home');
  await capturePage(page, '/membership', 'renewal');
  await capturePage(page, `/conversations/${UNKNOWN_ID}/open`, 'conversation');
  await capturePage(page, '/unknown', 'not-found');
  await capturePage(page, '/auth/link/unknown', 'sign-in-expired');
  await capturePage(page, '/cards/unknown', 'card-reset');
  await capturePage(page, '/memberships/unknown', 'membership-invalid');
  await capturePage(page, `/events/${UNKNOWN_ID}/view`, 'event-unknown');
  await capturePage(page, `/posts/${UNKNOWN_ID}/view`, 'post-private');
});

test('event pages', async ({db, page}) => {
  const getPath = async title => `/events/${(await findEvent(db, title)).id}/view`;
  await capturePage(page, await getPath('Annual Finance Summit'), 'event');
  await capturePage(page, await getPath('Treasury Masterclass'), 'event-ended');
  await capturePage(page, await getPath('CFO Dinner'), 'event-with-cover');

  await db.query('UPDATE events SET cancelled_at = now()');
  await capturePage(page, await getPath('CFO Dinner'), 'event-cancelled');
});

test('post pages', async ({db, page}) => {
  const posts = await db.query("UPDATE posts SET audience = 'everyone' RETURNING id, title");
  const getPath = text => `/posts/${posts.find(({title}) => title.includes(text)).id}/view`;
  await capturePage(page, getPath('guide to the Summit'), 'post');
  await capturePage(page, getPath('salary survey'), 'post-with-table');
});

test('business card pages', async ({db, page}) => {
  const {cardToken} = await findUser(db, 'Amara Okafor');
  await capturePage(page, `/cards/${cardToken}`, 'card');

  const [user] = await db.query(
    'UPDATE users SET name = $1 WHERE photo_image_id IS NOT NULL RETURNING card_token',
    [LONG_NAME],
  );
  await capturePage(page, `/cards/${user.cardToken}`, 'card-with-photo');
});

test('membership pages', async ({db, page}) => {
  const user = await findUser(db, 'Amara Okafor');
  for (const [status, assignments] of Object.entries({
    active: 'expiry_date = current_date + 20',
    grace: 'expiry_date = current_date - 10',
    expired: 'expiry_date = current_date - 40',
    pending: 'is_pending = true, start_date = NULL, expiry_date = NULL',
  })) {
    const [membership] = await db.query(
      `UPDATE memberships SET ${assignments} WHERE user_id = $1 RETURNING verification_token`,
      [user.id],
    );
    await capturePage(page, `/memberships/${membership.verificationToken}`, `membership-${status}`);
  }
});

test('sign-in link pages', async ({createApiClient, db, inbox, page}) => {
  const {email} = await findUser(db, 'Amara Okafor');
  await (await createApiClient()).post('/auth/link', {email});
  const {url} = await waitForChallenge(inbox, email, /sign-in/);
  await capturePage(page, url, 'sign-in');

  await db.query('UPDATE email_challenges SET code_hash = NULL');
  await capturePage(page, url, 'sign-in-invitation');
});

test('unsubscribe pages', async ({db, page}) => {
  const {unsubscribeToken} = await findUser(db, 'Amara Okafor');
  await capturePage(page, `/unsubscribe/news/${unsubscribeToken}`, 'unsubscribe');

  await getButton(page, 'Unsubscribe').click();
  await page.getByRole('heading', {name: 'You’re unsubscribed'}).waitFor();
  await captureDocument(page, 'pages/unsubscribe-done');
});

test('account deletion pages', async ({db, inbox, page}) => {
  const {email} = await findUser(db, 'Amara Okafor');
  await capturePage(page, '/delete-account', 'deletion');

  await page.getByLabel('Your account’s email').fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('1');
  await getButton(page, 'Delete forever').click();
  await page.getByRole('alert').waitFor();
  await captureDocument(page, 'pages/deletion-wrong-code');

  const {code} = await waitForChallenge(inbox, email, /Confirm/);
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Delete forever').click();
  await page.getByRole('heading', {name: 'Account deleted'}).waitFor();
  await captureDocument(page, 'pages/deletion-done');
});
