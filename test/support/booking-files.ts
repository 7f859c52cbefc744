import { strToU8, zipSync } from "fflate";

export const bytesOf = (content) => (typeof content === "string" ? strToU8(content) : content);

export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, content]) => [path, bytesOf(content)])));

export const pkpassOf = (json, otherFiles = {}) =>
  zipOf({ "pass.json": typeof json === "string" ? json : JSON.stringify(json), ...otherFiles });

const hexSize = (text) => text.length.toString(16).toUpperCase().padStart(2, "0");

/** The text of an IATA boarding-pass code. `issued` is the year's last digit and the day of the year. */
export function bcbpOf({ name = "OKAFOR/NGOZI", issued = "", legs = [{}] } = {}) {
  const written = legs.map((leg, at) => {
    const {
      ref = "K7QX2M",
      from = "HND",
      to = "FRA",
      carrier = "LH",
      flight = "0717",
      day = "130",
      seat = "034K",
    } = leg;
    const tail = at === 0 && issued ? `>60B0WW${issued}B${carrier.padEnd(3)}00` : "";
    return `${ref.padEnd(7)}${from}${to}${carrier.padEnd(3)}${flight.padEnd(5)}${day}Y${seat}0042 1${hexSize(tail)}${tail}`;
  });
  return `M${legs.length}${name.padEnd(20)}E${written.join("")}`;
}
