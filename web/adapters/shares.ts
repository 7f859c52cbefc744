/** Where the manifest's `share_target` posts to. */
export const SHARE_PATH = "/share";

const CACHE = "shares";

/** For the service worker. A share waits here until the page that it opens has started. */
export async function keepShare(request: Request): Promise<void> {
  const cache = await caches.open(CACHE);
  const headers = { "Content-Type": request.headers.get("Content-Type") ?? "" };
  await cache.put(`${SHARE_PATH}/${crypto.randomUUID()}`, new Response(await request.blob(), { headers }));
}

export async function takeShares(): Promise<FormData[]> {
  if (!(await caches.has(CACHE))) return [];
  const cache = await caches.open(CACHE);
  const forms: FormData[] = [];
  for (const key of await cache.keys()) {
    // React Native's types declare a poorer FormData over the browser's.
    const form = (await (await cache.match(key))?.formData()) as FormData | undefined;
    // Of two tabs that start together, only one succeeds in deleting it.
    if (form && (await cache.delete(key))) forms.push(form);
  }
  return forms;
}
