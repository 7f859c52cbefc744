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

/** `files` maps each attachment's name to its contents. */
export function emailOf({ subject = "Your booking", html = "<p>Have a good trip.</p>", files = {} } = {}) {
  const attachments = Object.entries(files).map(([name, content]) =>
    [
      `Content-Type: application/octet-stream\nContent-Disposition: attachment; filename="${name}"`,
      "Content-Transfer-Encoding: base64\n",
      Buffer.from(bytesOf(content)).toString("base64").replace(/.{76}/g, "$&\n"),
    ].join("\n"),
  );
  const headers = `From: tickets@example.com\nSubject: ${subject}\nDate: Sat, 1 May 2027 09:00:00 +0000\nMIME-Version: 1.0`;
  const parts = [`Content-Type: text/html; charset=utf-8\n\n${html}`, ...attachments];
  return bytesOf(
    `${headers}\nContent-Type: multipart/mixed; boundary=part\n\n--part\n${parts.join("\n--part\n")}\n--part--\n`,
  );
}
