import { expect } from "chai";
import { contentOf } from "./contract";

const TICKET = { name: "билет [1].pdf", mimeType: "application/pdf", bytes: [37, 80, 68, 70, 0, 255] };
const photo = (number) => ({ name: `IMG ${number}.png`, mimeType: "image/png", bytes: [137, 80, number] });

/** `choose(files)` plays the traveler in the next picker. No files cancels it. */
export const pickersContract = {
  async "gives each file's name, size and bytes, in ranges too"({ pickers, choose }) {
    await choose([TICKET, photo(1)]);
    const [ticket, second] = await pickers.pickFiles();
    expect([ticket.name, ticket.size, second.name]).to.eql([TICKET.name, 6, "IMG 1.png"]);
    expect([...(await ticket.read(4, 9))]).to.eql([0, 255]);
  },
  async "gives many photos untouched"({ pickers, choose }) {
    const photos = [1, 2, 3, 4, 5, 6, 7].map(photo);
    await choose(photos);
    const picked = await pickers.pickPhotos({ several: true });
    expect(await Promise.all(picked.map(contentOf))).to.eql(photos.map(({ bytes }) => bytes));
  },
  async "gives a single photo untouched, and keeps it readable after the next pick"({ pickers, choose }) {
    await choose([photo(1)]);
    const [first] = await pickers.pickPhotos({ several: false });
    await choose([{ name: "shot.jpg", mimeType: "image/jpeg", bytes: [255, 216, 2] }]);
    const [taken] = await pickers.takePhoto();
    expect(await contentOf(first)).to.eql(photo(1).bytes);
    expect(await contentOf(taken)).to.eql([255, 216, 2]);
  },
  async "gives no files when it is cancelled"({ pickers, choose }) {
    for (const pick of ["pickFiles", "pickPhotos", "takePhoto"]) {
      await choose([]);
      expect(await pickers[pick]({ several: true })).to.eql([]);
    }
  },
};
