const EVENT_VARIABLES = {
  event_id: 'event-id',
  event_rows: [
    ['Event', 'Annual Finance Summit'],
    ['Starts', 'Thu, Mar 18, 2027 at 9:00 AM EDT'],
    ['Venue', 'Harbor Convention Center, 200 Pier Avenue, Boston, MA'],
  ],
};
const RECEIPT_ROWS = [
  ['Receipt number', '9F3A61C07B42'],
  ['For', '2 × Member pass'],
  ['Total paid', '$498.00'],
];
const TICKET = {
  holder: {name: 'Amara Okafor'},
  seat_number: 1,
  code: '7KQ2M9XD4TVB',
  grouped_code: '7KQ2-M9XD-4TVB',
};
const CHALLENGE = {code: '482913', token: 'token'};
const POST_HTML = `
  <p>The Summit is almost here. See the <a href="https://example.org">floor plan</a>.</p>
  <h2>Sessions to star</h2>
  <ol><li><strong>Where rates go next</strong></li><li>Closing the books in a day</li></ol>
  <blockquote><p>The best two days of my year.</p></blockquote>
  <table>
    <tr><th>Day</th><th>Doors</th><th>Keynote</th></tr>
    <tr><td>Thursday</td><td>8:00 AM</td><td>9:00 AM</td></tr>
  </table>`;

// A key is a template name, with the name of a state after a dot. `subject` and `unsubscribePath`
// are columns, and the rest are the template's variables.
export const SAMPLE_MAILS = {
  'challenges/sign_in': {...CHALLENGE, subject: 'Your sign-in link'},
  'challenges/password_reset': {...CHALLENGE, subject: 'Reset your password'},
  'challenges/verification': {...CHALLENGE, subject: 'Verify your email address'},
  'challenges/email_change': {...CHALLENGE, subject: 'Verify your new email address'},
  'challenges/identity_confirmation': {...CHALLENGE, subject: 'Confirm it’s you'},
  invitation: {
    subject: 'Your account is ready',
    name: 'Amara Okafor',
    email: 'amara@example.org',
    token: 'token',
  },
  tickets: {
    ...EVENT_VARIABLES,
    subject: 'Your tickets for Annual Finance Summit',
    sender: null,
    ticket_type_name: 'Member pass',
    tickets: [TICKET, {...TICKET, holder: {name: 'Ben Adeyemi'}, seat_number: 2}],
    seat_count: 2,
    receipt_rows: RECEIPT_ROWS,
  },
  'tickets.transfer': {
    ...EVENT_VARIABLES,
    subject: 'Your ticket for Annual Finance Summit',
    sender: {name: 'Tomás Reyes'},
    is_transferred: true,
    ticket_type_name: 'Member pass',
    tickets: [TICKET],
    seat_count: 1,
    receipt_rows: [],
  },
  ticket_invoice: {
    ...EVENT_VARIABLES,
    subject: 'Invoice T-7KQ2M9XD for Annual Finance Summit',
    invoice_rows: [
      ['Amount due', '$498.00'],
      ['Due date', 'Mar 4, 2027'],
      ['Reference', 'T-7KQ2M9XD'],
    ],
  },
  event_notice: {
    ...EVENT_VARIABLES,
    subject: 'Use the north entrance',
    body: 'Pier Avenue is closed this morning.\n\nThe north entrance opens at 8:00 AM.',
  },
  dues_invoice: {
    subject: 'Your membership invoice M-7KQ2M9XD',
    description: 'Fellow membership',
    amount: '$180.00',
    reference: 'M-7KQ2M9XD',
    instructions: 'Pay by bank transfer:\nKeel Bank\nAccount 0048 2215 90',
  },
  renewal_reminder: {
    subject: 'Your membership expires on Apr 4, 2027',
    unsubscribePath: '/unsubscribe/membership/token',
    body: 'Renew now and the new year starts when this one ends, so you lose no days.',
    member_number: '004218',
    tier: 'Fellow',
    dues: '$180.00',
    is_claimed: false,
  },
  message_digest: {
    subject: 'You have 3 unread messages',
    unsubscribePath: '/unsubscribe/messages/token',
    first_conversation_id: 'direct-id',
    conversations: [
      {
        id: 'direct-id',
        group_name: null,
        message_count: 1,
        previews: [{sender_name: 'Tomás Reyes', text: 'Coffee after the keynote?'}],
      },
      {
        id: 'group-id',
        group_name: 'Mentoring committee',
        message_count: 2,
        previews: [
          {sender_name: 'Aiko Tanaka', text: 'Can we meet on Thursday?'},
          {sender_name: 'Ben Adeyemi', text: 'Thursday works for me.'},
        ],
      },
    ],
  },
  'message_digest.unverified': {
    subject: 'You have 1 unread message',
    first_conversation_id: 'direct-id',
    conversations: [],
  },
  receipt: {subject: 'Your receipt', receipt_rows: RECEIPT_ROWS},
  notice: {subject: 'Your password was changed', body: 'Your other devices were signed out.'},
  post: {
    subject: 'The Ledger: your guide to the Summit',
    unsubscribePath: '/unsubscribe/news/token',
    post_id: 'post-id',
    excerpt: 'The Summit is almost here.',
    body_html: POST_HTML,
  },
};
