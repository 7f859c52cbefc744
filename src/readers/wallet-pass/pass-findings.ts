import { isJourney } from "../../domain/events/category";
import type { Doubt, Finding } from "../../domain/intake/finding";
import type { JsonObject } from "../../domain/json";
import { dateOf, type IsoDate } from "../../domain/time/dates";
import { knownZone } from "../../domain/time/zones";
import { codeFindings } from "../describe-code";
import { objectOf, objectsOf, textOf } from "../loose-json";
import { zoneNear, zonesOf } from "../place-zones";
import { statedFinding } from "../stated-finding";
import { parseWrittenTime } from "../written-time";
import type { OpenedPass } from "./open-wallet-passes";
import { meaningfulFields } from "./pass-fields";
import { passSubject } from "./pass-subject";
import { passTimes } from "./pass-times";

// Issuers void a pass when it is used as well as when it is cancelled.
const VOID_DOUBT: Doubt = { about: "reading", reason: "Its issuer has marked this pass as no longer valid." };

/** Semantic tags stand on the pass itself, or on the field that shows the same value. */
function semanticTags({ json, pass }: OpenedPass): JsonObject {
  const fields = Object.values(objectOf(json[pass.style])).flatMap(objectsOf);
  return Object.fromEntries(
    [...fields, json].flatMap(({ semantics }) => Object.entries(objectOf(semantics))),
  );
}

export function passFindings(opened: OpenedPass, today: IsoDate): Finding[] {
  const { pass, json, barcode } = opened;
  const { date, startDate, relevantDate } = objectOf(json.relevantDates);
  const relevant = parseWrittenTime(textOf(date, relevantDate, json.relevantDate, startDate));
  const anchor = relevant ? dateOf(relevant.wall) : today;
  const legs = barcode ? codeFindings(barcode.bytes, anchor) : [];
  // Each pass of a connecting journey may carry the code for all of it.
  const codeLeg = legs.find(({ origin }) => origin?.code === pass.fields.primary[0]?.value) ?? legs[0];
  const tags = semanticTags(opened);
  const sources = { pass, tags, codeLeg, fields: meaningfulFields(pass) };
  const what = passSubject(sources);
  if (!what) return [];

  const { latitude, longitude } = objectOf(
    [tags.venueLocation, tags.departureLocation, json.locations].flat(),
  );
  const taggedZone = (...names: unknown[]) => knownZone(textOf(...names) ?? "");
  const placed = zonesOf({
    ...what,
    startZone:
      taggedZone(tags.departureLocationTimeZone, objectOf(tags.eventStartDateInfo).timeZone) ??
      codeLeg?.startZone,
    endZone: taggedZone(tags.destinationLocationTimeZone) ?? codeLeg?.endZone,
  });
  const startZone = placed.startZone ?? zoneNear(Number(textOf(latitude)), Number(textOf(longitude)), anchor);
  const subject = { ...what, startZone, endZone: isJourney(what) ? placed.endZone : startZone };
  const when = passTimes(sources, subject, relevant, relevant || !codeLeg ? anchor : dateOf(codeLeg.start));
  if (!when) return legs;
  return [
    statedFinding({ ...subject, ...when.times }, ...when.doubts, pass.voided ? VOID_DOUBT : undefined),
    ...legs.filter((leg) => leg !== codeLeg),
  ];
}
