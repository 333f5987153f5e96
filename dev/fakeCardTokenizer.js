/** Returns the token by which the server's fake gateway approves or declines a card number. */
export async function tokenizeTestCard({number}) {
  return `test_${number.replace(/\D/g, '')}`;
}
