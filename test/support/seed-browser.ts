const BATCH = 500;

async function put({ store, entries }) {
  const opening = indexedDB.open("travel-document-organizer", 1);
  opening.onupgradeneeded = () => ["records", "files"].map((name) => opening.result.createObjectStore(name));
  await new Promise((resolve) => opening.addEventListener("success", resolve));
  const transaction = opening.result.transaction(store, "readwrite");
  for (const [key, text] of JSON.parse(entries)) {
    const value =
      store === "files" ? new Blob([Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0))]) : text;
    transaction.objectStore(store).put(value, key);
  }
  await new Promise((resolve) => transaction.addEventListener("complete", resolve));
  opening.result.close();
}

/** Copies the records and files of a `testApp` into the browser, before the app is first opened there. */
export async function seedBrowser(page, url, { keyValues, files }) {
  await page.goto(`${url}/healthz`);
  const stores = {
    records: [...keyValues.entries],
    files: [...files.entries].map(([path, bytes]) => [path, Buffer.from(bytes).toString("base64")]),
  };
  for (const [store, entries] of Object.entries(stores)) {
    while (entries.length > 0)
      await page.evaluate(put, { store, entries: JSON.stringify(entries.splice(0, BATCH)) });
  }
}
