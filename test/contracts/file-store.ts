import { expect } from "chai";
import { contentOf, everyByte } from "./contract";

async function fill(files, ...paths) {
  for (const path of paths) await files.write(path, everyByte());
}

export const fileStoreContract = {
  async "keeps every byte, in folders that it makes"(files) {
    await fill(files, "files/trip/ticket.pdf");
    expect(await contentOf(await files.open("files/trip/ticket.pdf"))).to.eql([...everyByte()]);
  },
  async "replaces a file whole, with only the part of a buffer that it was given"(files) {
    await fill(files, "files/a");
    await files.write("files/a", everyByte().subarray(7, 9));
    expect(await contentOf(await files.open("files/a"))).to.eql([7, 8]);
  },
  async "tells an empty file from a missing one"(files) {
    await files.write("files/empty", new Uint8Array());
    expect(await contentOf(await files.open("files/empty"))).to.eql([]);
    expect(await files.open("files/missing")).to.equal(undefined);
    expect(await files.open("files")).to.equal(undefined);
  },
  async "reads ranges in any order, and stops at the end"(files) {
    await fill(files, "files/a");
    const source = await files.open("files/a");
    const ranges = await Promise.all([source.read(254, 9), source.read(3, 2), source.read(256, 1)]);
    expect(ranges.map((range) => [...range])).to.eql([[254, 255], [3, 4], []]);
  },
  async "has an address only for a file that exists"(files) {
    await fill(files, "files/a.png");
    const address = await files.address("files/a.png");
    expect(address.uri).to.match(/^[a-z]+:/);
    address.release();
    expect(await files.address("files/missing")).to.equal(undefined);
  },
  async "lists a folder at any depth, and not its namesakes"(files) {
    const inside = ["files/a", "files/trip/deep/b", "files/билет [1] 50%#?.pdf"];
    await fill(files, ...inside, "files-old/c", "files0");
    expect(await files.list("files")).to.have.members(inside);
    expect(await files.list("missing")).to.eql([]);
  },
  async "removes a file or a folder, and passes over a missing one"(files) {
    await fill(files, "files/a", "files/ab", "files/trip/deep/b", "files/trip2/c");
    for (const path of ["files/a", "files/trip", "files/missing"]) await files.remove(path);
    expect(await files.list("files")).to.have.members(["files/ab", "files/trip2/c"]);
  },
  async "keeps its files when the caches are cleared"(files) {
    await fill(files, "files/a");
    await files.clearCaches();
    expect(await files.list("files")).to.eql(["files/a"]);
  },
};
