/** Submits `ticketCode` through the manual entry of the scanner, which must show no result. */
export async function enterTicketCode(page, ticketCode) {
  await page.getByRole('button', {name: 'Enter code'}).click();
  await page.getByLabel('Ticket code').fill(ticketCode);
  await page.getByRole('button', {name: 'Check in', exact: true}).click();
}
