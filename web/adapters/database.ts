import { type DBSchema, type IDBPDatabase, openDB } from "idb";

interface Stores extends DBSchema {
  records: { key: string; value: string };
  files: { key: string; value: Blob };
}

let connection: Promise<IDBPDatabase<Stores>> | undefined;

function forget(): void {
  connection = undefined;
}

/** Opens again after the browser has dropped the connection, as Safari does for a tab in the background. */
export function database(): Promise<IDBPDatabase<Stores>> {
  if (connection) return connection;
  connection = openDB<Stores>("travel-document-organizer", 1, {
    upgrade(created) {
      created.createObjectStore("records");
      created.createObjectStore("files");
    },
    terminated: forget,
  });
  connection.catch(forget);
  return connection;
}

/** Resolves once the entries are on disk, so that a later write never outlives an earlier one. */
export async function putDurably<Name extends "records" | "files">(
  name: Name,
  entries: readonly (readonly [string, Stores[Name]["value"]])[],
): Promise<void> {
  const transaction = (await database()).transaction(name, "readwrite", { durability: "strict" });
  await Promise.all([transaction.done, ...entries.map(([key, value]) => transaction.store.put(value, key))]);
}
