// Finds rows of the seed, which is the initial state of each screenshot scenario.

async function findRow(db, tableName, columnName, value) {
  const [row] = await db.query(`SELECT * FROM ${tableName} WHERE ${columnName} = $1`, [value]);
  if (!row) {
    throw new Error(`${tableName} has no row whose ${columnName} is "${value}"`);
  }
  return row;
}

export function findUser(db, name) {
  return findRow(db, 'users', 'name', name);
}

export function findEvent(db, title) {
  return findRow(db, 'events', 'title', title);
}
