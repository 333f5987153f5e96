import {screen, userEvent} from '@testing-library/react-native';

import {createPage, createPost} from '../../support/factories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const post = createPost({excerpt: 'Three seats are open.'});

beforeEach(() => {
  environment.server.setResponse('GET /posts', createPage([post]));
  environment.server.setResponse(`GET /posts/${post.id}`, post);
});

test('the list shows the excerpt of a post', async () => {
  await renderApp(environment, {path: '/posts'});

  expect(await screen.findByText(post.excerpt)).toBeOnTheScreen();
});

test('pressing a post opens its body', async () => {
  await renderApp(environment, {path: '/posts'});

  await userEvent.press(await screen.findByText(post.title));

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('an empty list says that there is no news', async () => {
  environment.server.setResponse('GET /posts', createPage([]));

  await renderApp(environment, {path: '/posts'});

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('Share passes the public page to the share sheet', async () => {
  await renderApp(environment, {path: `/posts/${post.id}/view`});

  await userEvent.press(await screen.findByRole('button', {name: 'Share'}));

  expect(environment.services.share.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({url: `${environment.server.url}/posts/${post.id}/view`}),
  );
});
