import {goOffline, goOnline, launchApp} from './support/device';
import {createAttendee, createMember, createPost} from './support/factories';
import {expect, test} from './support/fixtures';

test('a member opens an announcement from the news list', async ({db, openApp}) => {
  const post = await createPost(db, {audience: 'members', body: 'Voting closes on **Friday**.'});
  const page = await openApp(await createMember(db), {path: '/posts'});

  await page.getByRole('button', {name: post.title}).click();

  await expect(page.getByText('Voting closes on Friday.')).toBeVisible();
});

test('the news list shows from the cache after an offline cold start', async ({db, openApp}) => {
  const post = await createPost(db, {kind: 'newsletter'});
  const page = await openApp(await createAttendee(db), {path: '/posts'});
  await page.getByRole('button', {name: post.title}).waitFor();

  await goOffline(page);
  await launchApp(page, {path: '/posts'});

  await expect(page.getByRole('button', {name: post.title})).toBeVisible();
  await expect(page.getByText('Offline', {exact: true}).filter({visible: true})).toBeVisible();
});

test('the news list refreshes on reconnection', async ({db, openApp}) => {
  const page = await openApp(await createAttendee(db), {path: '/posts'});
  await page.getByText('No news yet').waitFor();
  await goOffline(page);
  const post = await createPost(db);

  await goOnline(page);

  await expect(page.getByRole('button', {name: post.title})).toBeVisible();
});
