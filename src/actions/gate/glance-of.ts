import { cardOf } from "../../domain/gate/card";
import { GLANCE_VERSION, type Glance } from "../../domain/gate/glance";
import { turnsFrom } from "../../domain/gate/turns";
import type { Library } from "../../domain/records/library";
import type { Needs } from "../app-context";
import { loadDrawing } from "./code-drawings";

// Past either limit the glance ends early. Every launch and every save moves it on.
const MOST_TURNS = 80;
const MOST_DRAWING_CHARACTERS = 128_000;

/** The text of the record that the first paint is drawn from. */
export async function glanceOf(app: Needs<"files" | "clock">, library: Library): Promise<string | undefined> {
  const glance: Glance = { version: GLANCE_VERSION, turns: [], drawings: {} };
  let drawingCharacters = 0;
  for (const { claim, from, until } of turnsFrom(library.trips, app.clock.now(), MOST_TURNS)) {
    const { card, scanned } = cardOf(claim);
    if (scanned && card.codeKey && !glance.drawings[card.codeKey]) {
      if (drawingCharacters > MOST_DRAWING_CHARACTERS) break;
      const drawing = await loadDrawing(app, scanned);
      glance.drawings[card.codeKey] = drawing;
      drawingCharacters += JSON.stringify({ drawing }).length;
    }
    glance.turns.push({ from, until, card });
  }
  return glance.turns.length > 0 ? JSON.stringify(glance) : undefined;
}
