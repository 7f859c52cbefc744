// Playwright cannot compile what the engine imports on demand, so it is loaded beforehand.
import "../../engine/codes/encode";
import "../../engine/pdf/open-pdf";
import { nodeEngine } from "../../engine/node";
import { attachDocuments } from "../../src/actions/documents/attach-documents";
import { routes } from "../../src/domain/routes";
import { incomingFile } from "./fake-exchange";
import { aFlight, aTrip } from "./records";
import { testApp } from "./test-app";

const engine = nodeEngine();

/** An app whose first trip has the id "trip", and by default one flight with the id "flight". */
export const appWithTrip = (events = [aFlight({ id: "flight" })], { trips = [], ...services } = {}) =>
  testApp({ engine, ...services, trips: [aTrip({ id: "trip", events }), ...trips] });

/** Attaches `{ name: content }` or `{ name: { url } }` to an event. Each attachment comes back with its `route`. */
export async function attachTickets(app, files, eventId = "flight") {
  const documents = Object.entries(files).map(([name, content]) =>
    content.url ? content : incomingFile(name, content),
  );
  const { attached, refused } = await attachDocuments(app, { holderId: "trip", eventId }, documents);
  if (refused.length > 0) throw refused[0].refusal;
  return attached.map((attachment) => ({
    ...attachment,
    route: routes.ticket("trip", attachment.id, eventId),
  }));
}
