import {expect} from '@playwright/test';

/** Empties the maildev inbox at `inboxUrl`. A mail has `subject`, `text`, `html`, `attachments`. */
export async function createInbox(inboxUrl) {
  const response = await fetch(`${inboxUrl}/all`, {method: 'DELETE'});
  expect(response.status, 'status of the request that empties the inbox').toBe(200);

  async function listMail(recipient) {
    const mails = await (await fetch(inboxUrl)).json();
    return mails.filter(mail => mail.to.some(({address}) => address === recipient));
  }

  /** Resolves with the latest mail to `recipient` whose subject matches `subjectPattern`. */
  async function waitForMail(recipient, subjectPattern = /./) {
    const findMail = async () =>
      (await listMail(recipient)).findLast(mail => mail.subject.match(subjectPattern));
    await expect.poll(findMail, `mail to ${recipient} matching ${subjectPattern}`).toBeDefined();
    return findMail();
  }

  /** Resolves with the HTML of `mail`, with its attached images as URLs. */
  async function fetchHtml(mail) {
    return (await fetch(`${inboxUrl}/${mail.id}/html`)).text();
  }

  return {fetchHtml, listMail, waitForMail};
}
