const STORE_NAME = 'entries';

function openDatabase(databaseName) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns a key-value store on IndexedDB, which has no 5 MB quota as localStorage does. */
export function openObjectStore(databaseName) {
  const databasePromise = openDatabase(databaseName);

  async function runRequest(mode, createRequest) {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result ?? null);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: key => runRequest('readonly', store => store.get(key)),
    keys: () => runRequest('readonly', store => store.getAllKeys()),
    set: (key, value) => runRequest('readwrite', store => store.put(value, key)),
    delete: key => runRequest('readwrite', store => store.delete(key)),
  };
}
