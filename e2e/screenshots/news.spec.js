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
