import type { Needs } from "./app-context";

/** Hands a whole file to the share sheet or the downloads. */
export async function sendFile(
  { sharing }: Needs<"sharing">,
  name: string,
  mimeType: string,
  bytes: Uint8Array,
): Promise<void> {
  const file = await sharing.createFile(name, mimeType);
  try {
    await file.write(bytes);
    await file.finish();
  } catch (error) {
    await file.abandon();
    throw error;
  }
}
