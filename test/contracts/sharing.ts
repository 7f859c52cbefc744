import { expect } from "chai";
import { everyByte } from "./contract";

/** `last(kind)` gives the latest of the "files", "texts", "copied", "links" or "pages" that left the app. */
export const sharingContract = {
  async "sends a file's chunks in order under its name"({ sharing, last }) {
    const file = await sharing.createFile("沖縄 trip.zip", "application/zip");
    for (let at = 0; at < 256; at += 16) await file.write(everyByte().subarray(at, at + 16));
    await file.finish();
    const { name, bytes } = await last("files");
    expect([name, [...bytes]]).to.eql(["沖縄 trip.zip", [...everyByte()]]);
  },
  async "keeps a file apart from an abandoned one of the same name"({ sharing, last }) {
    const kept = await sharing.createFile("ticket.zip", "application/zip");
    const abandoned = await sharing.createFile("ticket.zip", "application/zip");
    await kept.write(Uint8Array.of(1));
    await abandoned.write(Uint8Array.of(2));
    await abandoned.abandon();
    await kept.finish();
    expect([...(await last("files")).bytes]).to.eql([1]);
  },
  async "shares text, or says that it copied it"({ sharing, last }) {
    const outcome = await sharing.shareText("Lisbon, 10–14 May");
    expect(await last(outcome === "shared" ? "texts" : "copied")).to.equal("Lisbon, 10–14 May");
  },
  async "copies text"({ sharing, last }) {
    await sharing.copyText("K7Q2ZP");
    expect(await last("copied")).to.equal("K7Q2ZP");
  },
  async "opens a link"({ sharing, last, origin = "https://tickets.example" }) {
    await sharing.openLink(`${origin}/booking?seat=12A`);
    expect(await last("links")).to.equal(`${origin}/booking?seat=12A`);
  },
  async "prints a page"({ sharing, last }) {
    await sharing.printPage("Itinerary", "<!doctype html><h1>Lisbon</h1>");
    expect((await last("pages")).html).to.contain("<h1>Lisbon</h1>");
  },
};
