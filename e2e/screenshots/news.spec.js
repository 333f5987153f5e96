import {getButton} from '../support/accounts';
import {captureScreen} from '../support/captureScreen';
import {goOffline} from '../support/device';
import {test} from '../support/fixtures';
import {failRequests, holdRequests} from '../support/routes';
import {findUser} from '../support/seed';

test('news list, post and offline post', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {path: '/posts'});
  const postRow = page.getByRole('button', {name: 'your guide to the Summit'});
  await postRow.waitFor();
  await captureScreen(page, 'news/list');

  await postRow.click();
  await page.getByText('Three sessions to star').waitFor();
  await captureScreen(page, 'news/post');

  await goOffline(page);
  await captureScreen(page, 'news/post-offline');
});

test('members-only post with a table, for a member and an attendee', async ({db, openApp}) => {
  const [post] = await db.query("SELECT id FROM posts WHERE title LIKE '%salary survey%'");
  const path = `/posts/${post.id}/view`;
  const memberPage = await openApp(await findUser(db, 'Amara Okafor'), {path});
  await memberPage.getByText('Analyst').waitFor();
  await captureScreen(memberPage, 'news/post-members');

  const attendeePage = await openApp(await findUser(db, 'Noor Haddad'), {path});
  await attendeePage.getByText('Not found').waitFor();
  await captureScreen(attendeePage, 'news/post-not-found');
});

test('news list while loading and when empty', async ({db, openApp}) => {
  await db.query('UPDATE posts SET published_at = NULL');
  let releaseRequests;
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    path: '/posts',
    beforeLaunch: async newPage => {
      releaseRequests = await holdRequests(newPage, '/posts');
    },
  });
  await captureScreen(page, 'news/list-loading', {isLoading: true});

  releaseRequests();
  await captureScreen(page, 'news/list-empty');
});

test('news list after an error', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Amara Okafor'), {
    path: '/posts',
    beforeLaunch: newPage => failRequests(newPage, '/posts'),
  });
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'news/list-error');
});

test('staff list and editor', async ({db, openApp}) => {
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/posts'});
  const scheduledRow = page.getByRole('button', {name: 'Scheduled'});
  await scheduledRow.waitFor();
  await captureScreen(page, 'news/staff-list');

  await scheduledRow.click();
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'news/editor');

  await page.getByRole('tab', {name: 'Preview'}).click();
  await captureScreen(page, 'news/editor-preview');

  await getButton(page, 'Update').click();
  await captureScreen(page, 'news/editor-schedule');
});

test('editor of a published post', async ({db, openApp}) => {
  await db.query('UPDATE posts SET mail_recipient_count = 4812');
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/posts'});
  await page.getByRole('button', {name: 'guide to the Summit'}).click();
  await getButton(page, 'Update').click();
  await captureScreen(page, 'news/editor-update');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Unpublish').click();
  await captureScreen(page, 'news/editor-unpublish');
});

test('empty staff list and an invalid new post', async ({db, openApp}) => {
  await db.query('DELETE FROM posts');
  const page = await openApp(await findUser(db, 'Grace Lindqvist'), {path: '/staff/posts'});
  await page.getByText('No posts yet').waitFor();
  await captureScreen(page, 'news/staff-list-empty');

  await getButton(page, 'Write a post').click();
  await page.getByRole('tab', {name: 'Preview'}).click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'news/editor-invalid');
});
