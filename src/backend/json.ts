/** For replies, where anything that is not JSON fails the validation that follows. */
export function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own error quotes the text, which must reach no log.
    return undefined;
  }
}
