export async function sendMessage(page, text) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export async function attachPhoto(page) {
  const photo = {name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot()};
  page.once('filechooser', chooser => chooser.setFiles(photo));
  await page.getByRole('button', {name: 'Add a photo'}).click();
  await page.getByRole('button', {name: 'Choose from library'}).click();
}

export async function sendPhoto(page) {
  await attachPhoto(page);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export function getMessageList(page) {
  return page.getByTestId('message-list');
}

export async function openMessageMenu(page, text) {
  await getMessageList(page).getByText(text, {exact: true}).hover();
  await page.mouse.down();
  await page.getByRole('button', {name: 'Copy text'}).waitFor();
  await page.mouse.up();
}

/** Inserts "Message 1" to "Message <count>" into an empty conversation. */
export async function insertMessages(db, conversationId, sender, count) {
  await db.query(
    `INSERT INTO messages
       (conversation_id, sender_id, client_message_id, sequence_number, updated_sequence_number, body)
     SELECT $1, $2, number, number, number, 'Message ' || number FROM generate_series(1, $3) AS number`,
    [conversationId, sender.id, count],
  );
  await db.query(
    'UPDATE conversations SET last_sequence_number = $2, updated_sequence_number = $2 WHERE id = $1',
    [conversationId, count],
  );
}
