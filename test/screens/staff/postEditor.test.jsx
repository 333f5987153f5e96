import {screen, waitFor} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {createOrganization, createPage, createPost} from '../../support/factories';
import {fillField, getFocusedLabels, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const environment = setUpTestEnvironment();

async function renderPost(overrides) {
  const draftValues = {
    status: 'draft',
    publishedAt: null,
    sendsMail: false,
    mailRecipientCount: null,
  };
  environment.server.setResponse(
    'GET /staff/posts/post-1',
    createPost({...draftValues, ...overrides}),
  );
  await renderApp(environment, {path: '/staff/posts/post-1'});
}

test('Preview renders the unsaved Markdown', async () => {
  await renderPost();

  await fillField('Text', '## Results');
  await pressControl('Preview', 'tab');

  expect(screen.getByRole('heading', {name: 'Results'})).toBeOnTheScreen();
});

test('a post without a title cannot be published', async () => {
  await renderPost();

  await fillField('Title', '');
  await pressControl('Publish');

  await screen.findByText('Enter a title.');
  expect(screen.queryByText('Publish post')).toBeNull();
});

test.each(['Title', 'Text'])('publishing focuses the empty field %s', async label => {
  await renderPost();
  await fillField(label, '');
  TextInput.prototype.focus.mockClear();

  await pressControl('Publish');

  expect(getFocusedLabels()).toEqual([label]);
});

test('publishing an invalid post from Preview shows the error', async () => {
  await renderPost();
  await fillField('Title', '');
  await pressControl('Preview', 'tab');

  await pressControl('Publish');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
});

test('scheduling sends the chosen time', async () => {
  await renderPost();

  await pressControl('Publish');
  await pressControl('Schedule', 'tab');
  await pressControl(/^Publish on/);
  await fillField('Publish on picker', '2099-03-01T14:00:00Z');
  await pressControl('Schedule post');

  const body = await waitForRequestBody(environment.server, 'PUT /staff/posts/post-1');
  expect(body).toMatchObject({status: 'scheduled', scheduledAt: '2099-03-01T14:00:00.000Z'});
});

test('a mailed post says that it is not mailed again', async () => {
  await renderPost({status: 'published', sendsMail: true, mailRecipientCount: 4812});

  await pressControl('Update');

  expect(await screen.findByText(/Emailed to 4,812 people/)).toBeOnTheScreen();
});

test('unpublishing saves a draft after a confirmation', async () => {
  await renderPost({status: 'published'});

  await pressControl('Unpublish');
  await pressControl('Unpublish post');

  const body = await waitForRequestBody(environment.server, 'PUT /staff/posts/post-1');
  expect(body.status).toBe('draft');
});

test('a post cannot be published while its image uploads', async () => {
  environment.services.compressor.compressImage.mockReturnValue(new Promise(() => {}));
  await renderPost();

  await pressControl('Image');
  await pressControl(/library/);

  await waitFor(() => expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled());
});

test('the list shows a scheduled time in the organization’s time zone', async () => {
  const post = createPost({
    status: 'scheduled',
    publishedAt: '2099-03-01T00:00:00Z',
    mailRecipientCount: null,
  });
  environment.server.setResponse('GET /staff/posts', createPage([post]));
  environment.server.setResponse('GET /organization', createOrganization({timezone: 'Asia/Tokyo'}));

  await renderApp(environment, {path: '/staff/posts'});

  expect(await screen.findByText(/Mar 1, 2099, 9:00\sAM/)).toBeOnTheScreen();
});

test('a retried creation repeats its client id', async () => {
  environment.server.setResponse('GET /staff/posts', createPage([]));
  environment.server.setError('POST /staff/posts', 503, {message: 'The server is busy.'});
  await renderApp(environment, {path: '/staff/posts'});
  await pressControl('New post');
  await fillField('Title', 'Spring letter');
  await fillField('Text', 'Hello');

  await pressControl('Save draft');
  await screen.findByText('The server is busy.');
  await pressControl('Save draft');

  const {clientId} = await waitForRequestBody(environment.server, 'POST /staff/posts');
  const retryBody = await waitForRequestBody(environment.server, 'POST /staff/posts', 1);
  expect(retryBody.clientId).toMatch(clientId);
});
