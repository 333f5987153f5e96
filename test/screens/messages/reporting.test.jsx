import {screen} from '@testing-library/react-native';

import {createConversation} from '../../support/chatFactories';
import {fillField, pressControl} from '../../support/formActions';
import {renderConversation} from '../../support/renderChat';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();

beforeEach(async () => {
  await renderConversation(environment, createConversation());
  await pressControl('Conversation options');
  await pressControl('Report person');
});

test('a report needs a reason', async () => {
  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refused report shows the error and keeps its details', async () => {
  environment.server.setError('POST /reports', 429, {message: 'Try again later.'});
  await pressControl('Spam or scam', 'radio');
  await fillField('Details (optional)', 'Third time this week');

  await pressControl('Send report');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Third time this week')).toBeOnTheScreen();
});

test('a report about the only staff member says that it waits', async () => {
  environment.server.setResponse('POST /reports', {hasReviewer: false});
  await pressControl('Spam or scam', 'radio');

  await pressControl('Send report');

  expect(await screen.findByText(/only staff member/)).toBeOnTheScreen();
});
