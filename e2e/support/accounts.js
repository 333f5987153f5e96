import {PASSWORD} from './factories';

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

export function fillField(page, label, text) {
  return page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
}

export async function signIn(page, email, password = PASSWORD) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

export function openMeTab(page) {
  return page.getByRole('tab', {name: 'Me', exact: true}).click();
}

/** Resolves with the link and the code of the mail to `email` whose subject matches. */
export async function waitForChallenge(inbox, email, subjectPattern) {
  const {text} = await inbox.waitForMail(email, subjectPattern);
  return {url: text.match(/http\S+\/auth\/link\/\S+/)?.[0], code: text.match(/^\d{6}$/m)?.[0]};
}
