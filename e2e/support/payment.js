export const APPROVED_CARD = '4242424242424242';
export const DECLINED_CARD = '4000000000000002';
// The fake gateway charges this card and then loses its response.
export const TIMEOUT_CARD = '4000000000000119';

/** Fills and submits the open payment sheet. */
export async function payByCard(page, cardNumber) {
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry', {exact: true}).fill('1299');
  await page.getByLabel('Security code').fill('123');
  await page.getByRole('button', {name: /^Pay \$/}).click();
}
