import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findEvent, findUser} from '../support/seed';

for (const [name, eventTitle] of [
  ['event', 'Annual Finance Summit'],
  ['event-with-cover', 'CFO Dinner'],
]) {
  test(`${name} page`, async ({db, page}) => {
    const event = await findEvent(db, eventTitle);
    await page.goto(`/events/${event.id}/view`);
    await captureScreen(page, `pages/${name}`);
  });
}

test('post page', async ({db, page}) => {
  const [post] = await db.query("SELECT id FROM posts WHERE title LIKE '%guide to the Summit'");
  await page.goto(`/posts/${post.id}/view`);
  await captureScreen(page, 'pages/post');
});

for (const [status, userName] of [
  ['active', 'Amara Okafor'],
  ['expired', 'Priya Nair'],
]) {
  test(`${status} membership page`, async ({db, page}) => {
    const user = await findUser(db, userName);
    const [membership] = await db.query('SELECT * FROM memberships WHERE user_id = $1', [user.id]);
    await page.goto(`/memberships/${membership.verificationToken}`);
    await captureScreen(page, `pages/membership-${status}`);
  });
}

test('page of an unknown link', async ({page}) => {
  await page.goto('/memberships/unknown');
  await captureScreen(page, 'pages/not-found');
});

test('unsubscribe page', async ({db, page}) => {
  const {unsubscribeToken} = await findUser(db, 'Amara Okafor');
  await page.goto(`/unsubscribe/news/${unsubscribeToken}`);
  await captureScreen(page, 'pages/unsubscribe');
});
