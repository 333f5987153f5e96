import {fillField, getButton, openMeTab, signIn, waitForChallenge} from './support/accounts';
import {launchApp, openLink} from './support/device';
import {PASSWORD} from './support/factories';
import {expect, test} from './support/fixtures';
import {createCsvFile} from './support/imports';
import {chooseFile, pickDateTime, selectOption} from './support/staffForms';

const STAFF_EMAIL = 'grace@example.org';
const MEMBER_EMAIL = 'zoe@example.org';
const PAYMENT_INSTRUCTIONS = 'Transfer to Keel Bank, account 4471.';
const MEMBER_FILE = createCsvFile('members.csv', [
  'User ID,First name,Last name,e-Mail,Membership level,Renewal due',
  `00412,Zoë,Martin,${MEMBER_EMAIL},Fellow,2091-04-01`,
  '00413,Ben,Adeyemi,ben@example.org,Fellow,Never',
]);

test.use({serverEntry: 'production'});

async function setUpOrganization(page) {
  await getButton(page, /^Set your name/).click();
  await fillField(page, 'Organization name', 'Guild of Actuaries');
  await selectOption(page, 'Time zone', 'Chicago');
  await getButton(page, /^Save/).click();
  await getButton(page, 'Write payment instructions').click();
  await fillField(page, 'Payment instructions', PAYMENT_INSTRUCTIONS);
  await getButton(page, /^Save/).click();
  await expect(page.getByText('2 of 7 done')).toBeVisible();
}

async function importMembers(page) {
  await getButton(page, 'Create').click();
  await getButton(page, 'Import members').click();
  await chooseFile(page, 'Choose a file', MEMBER_FILE);
  await getButton(page, 'Import 2 members').click();
  await expect(page.getByRole('heading', {name: '2 members imported'})).toBeVisible();
  await getButton(page, 'Done').click();
}

async function publishEvent(page) {
  await getButton(page, 'Create').click();
  await getButton(page, 'New event').click();
  await fillField(page, 'Title', 'Spring Forum');
  await pickDateTime(page, 'Starts', '2090-04-02T09:00');
  await fillField(page, 'Venue', 'The Exchange');
  await page.getByRole('switch', {name: 'Allow payment by invoice'}).click();
  await getButton(page, 'Save draft').click();
  await getButton(page, /^Add a ticket type/).click();
  await fillField(page, 'Ticket name', 'Member pass');
  await fillField(page, /^Price/, '45');
  await fillField(page, 'Number of seats', '80');
  await page.getByRole('switch', {name: 'Members only'}).click();
  await getButton(page, 'Save ticket type').click();
  await getButton(page, 'Publish event').click();
  await getButton(page, 'Publish now').click();
  await expect(page.getByText('Event published')).toBeVisible();
}

async function publishNewsletter(page) {
  await getButton(page, 'Create').click();
  await getButton(page, 'New newsletter').click();
  await fillField(page, 'Title', 'Welcome to our new app');
  await page.getByRole('textbox', {name: 'Text'}).fill('Register now for the **Spring Forum**.');
  await getButton(page, /^Publish/).click();
  await page.getByRole('checkbox', {name: 'Also send by email'}).click();
  await getButton(page, 'Publish post').click();
  await expect(page.getByRole('heading', {name: 'Staff tools'})).toBeVisible();
}

async function claimAccount(page, inbox) {
  await fillField(page, 'Email', MEMBER_EMAIL);
  await getButton(page, 'Email me a sign-in link').click();
  const {url} = await waitForChallenge(inbox, MEMBER_EMAIL, /sign-in link/);
  await openLink(page, url);
  await expect(page.getByLabel('Name', {exact: true})).toHaveValue('Zoë Martin');
  await page.getByRole('checkbox', {name: /I agree/}).click();
  await getButton(page, 'Continue').click();
}

async function registerByInvoice(page) {
  await page.getByRole('tab', {name: 'Events'}).click();
  await getButton(page, /Spring Forum/).click();
  await getButton(page, 'Register').click();
  await getButton(page, 'Continue to payment').click();
  await getButton(page, 'Pay by invoice').waitFor();
  await expect(page.getByLabel('Card number')).toHaveCount(0);
  await getButton(page, 'Pay by invoice').click();
  await expect(page.getByText(PAYMENT_INSTRUCTIONS)).toBeVisible();
}

async function recordPayment(page) {
  await launchApp(page, {path: '/staff'});
  await getButton(page, 'Payments').click();
  await getButton(page, 'Mark received, Zoë Martin').click();
  await getButton(page, 'Mark received').click();
  await expect(page.getByText('Payment recorded')).toBeVisible();
}

test('an empty deployment becomes a working association', async ({inbox, openApp, server}) => {
  test.slow();
  const staffOptions = ['--email', STAFF_EMAIL, '--name', 'Grace Lindqvist', '--password-stdin'];
  await server.runCommand(['create-staff', ...staffOptions], PASSWORD);
  const staffPage = await openApp(null);
  await signIn(staffPage, STAFF_EMAIL);
  await openMeTab(staffPage);
  await getButton(staffPage, /^Staff tools/).click();

  await test.step('staff set up the organization', () => setUpOrganization(staffPage));
  await test.step('staff import the members', () => importMembers(staffPage));
  await test.step('staff publish a newsletter', () => publishNewsletter(staffPage));
  await test.step('staff publish an event', () => publishEvent(staffPage));
  const memberPage = await openApp(null);
  await test.step('a member claims the account', () => claimAccount(memberPage, inbox));
  await test.step('the member registers by invoice', () => registerByInvoice(memberPage));
  await test.step('staff record the payment', () => recordPayment(staffPage));

  await expect(memberPage.getByRole('img', {name: 'Ticket QR code for Zoë Martin'})).toBeVisible();
  const newsletter = await inbox.waitForMail(MEMBER_EMAIL, /Welcome to our new app/);
  expect(newsletter.text).toContain('Guild of Actuaries');
});
