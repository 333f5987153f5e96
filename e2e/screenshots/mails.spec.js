import {captureDocument} from '../support/captureScreen';
import {getInstantInDays} from '../support/factories';
import {test} from '../support/fixtures';

const EVENT_VARIABLES = {
  event_id: 'event-id',
  event_rows: [
    ['Event', 'Annual Finance Summit'],
    ['When', 'Thu, Mar 18, 2027 at 9:00 AM EDT'],
    ['Where', 'Harbor Convention Center, 200 Pier Avenue, Boston, MA'],
  ],
};
const ORDER_ROWS = [
  ['For', '2 × Member pass'],
  ['Amount', '$498.00'],
];

// The keys are template names. `subject` is a column, and the rest are the template's variables.
const SAMPLE_MAILS = {
  'challenges/sign_in': {subject: 'Your sign-in link', code: '482913', token: 'token'},
  invitation: {
    subject: 'Your account is ready',
    name: 'Amara',
    email: 'amara@example.org',
    token: 'token',
  },
  tickets: {
    ...EVENT_VARIABLES,
    subject: 'Your ticket for Annual Finance Summit',
    sender: null,
    ticket_type_name: 'Member pass',
    seat_count: 1,
    tickets: [
      {holder: {name: 'Amara Okafor'}, code: '7KQ2M9XD4TVB', grouped_code: '7KQ2-M9XD-4TVB'},
    ],
    receipt_rows: ORDER_ROWS,
  },
  ticket_invoice: {...EVENT_VARIABLES, subject: 'Your invoice', invoice_rows: ORDER_ROWS},
  event_notice: {
    ...EVENT_VARIABLES,
    subject: 'The venue has changed',
    body: 'We’ve moved to a larger hall.',
  },
  dues_invoice: {
    subject: 'Your membership invoice',
    description: 'Fellow membership',
    amount: '$180.00',
    reference: 'M-7KQ2M9XD',
    instructions: 'Pay by bank transfer to Keel Bank, account 0048 2215 90.',
  },
  renewal_reminder: {
    subject: 'Your membership expires in 30 days',
    body: 'Renew by Apr 4, 2027 to keep your benefits.',
    member_number: '004218',
    tier: 'Fellow',
    dues: '$180.00',
    is_claimed: false,
  },
  message_digest: {
    subject: 'You have 1 unread message',
    first_conversation_id: 'conversation-id',
    conversations: [
      {
        id: 'conversation-id',
        group_name: null,
        message_count: 1,
        previews: [{sender_name: 'Tomás Reyes', text: 'Coffee after the keynote?'}],
      },
    ],
  },
  receipt: {subject: 'Your receipt', receipt_rows: ORDER_ROWS},
  notice: {subject: 'Your password was changed', body: 'If this wasn’t you, contact us.'},
  post: {
    subject: 'The Ledger: your guide to the Summit',
    post_id: 'post-id',
    body_html:
      '<h2>Sessions to star</h2><ul><li>Where rates go next</li></ul><p>See the <a href="https://example.org">floor plan</a>.</p>',
  },
};

test('each mail', async ({db, inbox, page}) => {
  const getRecipient = templateName => `${templateName.replace('/', '.')}@example.org`;
  for (const [templateName, {subject, ...variables}] of Object.entries(SAMPLE_MAILS)) {
    await db.insertRow('outgoing_mail', {
      recipient: getRecipient(templateName),
      subject,
      templateName,
      variables,
      priority: 1,
      attemptCount: 0,
      nextAttemptAt: new Date(),
      expiresAt: getInstantInDays(1),
    });
  }

  for (const templateName of Object.keys(SAMPLE_MAILS)) {
    const mail = await inbox.waitForMail(getRecipient(templateName));
    await page.setContent(await inbox.fetchHtml(mail));
    await captureDocument(page, `mails/${templateName.replace('/', '-')}`);
  }
});
