import { expect, it } from "vitest";
import { zoneLabel } from "./zone-label";

it.each([
  [{ origin: { name: "Frankfurt" }, destination: { name: "Punta Cana" } }, "Punta Cana time"],
  [{ address: "Avenida Alemania 40, 23000 Punta Cana, Dominican Republic" }, "Punta Cana time"],
  [{ address: "Calle Punta Cana 3" }, "Santo Domingo time"],
  [{ address: "Ocean Drive 1, Miami" }, "Santo Domingo time"],
])("names a zone for the event's town only where that lies in it: %#", (event, label) =>
  expect(zoneLabel("America/Santo_Domingo", event)).toBe(label),
);
