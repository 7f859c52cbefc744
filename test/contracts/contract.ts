/**
 * A contract is a port's promises by name, each a check of one subject. They use Chai and nothing of a test
 * runner, so that the same ones run under Vitest (stand-ins), Jest (the phone) and in Chromium (the browser).
 */
export function honours(it, contract, makeSubject) {
  for (const [promise, check] of Object.entries(contract))
    it(promise, async () => check(await makeSubject()));
}

export const everyByte = () => Uint8Array.from({ length: 256 }, (_, index) => index);

/** As a plain array, since typed arrays from different realms never compare as equal. */
export const contentOf = async (source) => [...(await source.read(0, source.size))];
