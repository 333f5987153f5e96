import {captureDocument} from '../support/captureScreen';
import {getInstantInDays} from '../support/factories';
import {test} from '../support/fixtures';
import {findUser} from '../support/seed';
import {SAMPLE_MAILS} from './sampleMails';

function getRecipient(sampleName) {
  return `${sampleName.replace('/', '.')}@example.org`;
}

test('each mail', async ({db, inbox, page}) => {
  for (const [name, {subject, unsubscribePath, ...variables}] of Object.entries(SAMPLE_MAILS)) {
    await db.insertRow('outgoing_mail', {
      recipient: getRecipient(name),
      subject,
      templateName: name.split('.')[0],
      variables,
      unsubscribePath,
      priority: 1,
      attemptCount: 0,
      nextAttemptAt: new Date(),
      expiresAt: getInstantInDays(1),
    });
  }

  for (const name of Object.keys(SAMPLE_MAILS)) {
    const mail = await inbox.waitForMail(getRecipient(name));
    await page.setContent(await inbox.fetchHtml(mail));
    await captureDocument(page, `mails/${name.replace('/', '-')}`);
  }
});

test('receipt file', async ({createApiClient, db, page}) => {
  const user = await findUser(db, 'Amara Okafor');
  const [payment] = await db.query(
    "SELECT id FROM payments WHERE user_id = $1 AND status = 'succeeded'",
    [user.id],
  );
  await page.setExtraHTTPHeaders((await createApiClient(user)).headers);
  await page.goto(`/payments/${payment.id}/receipt.html`);
  await captureDocument(page, 'mails/receipt-file');
});
