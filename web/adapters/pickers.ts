import type { IncomingFile, Pickers } from "../../src/ports/pickers";
import { incomingFile } from "./files";
import { listen } from "./listen";

// Naming the types makes Safari convert a HEIC photo.
const PHOTO_TYPES = "image/jpeg,image/png,image/webp";

function pick(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple" | "capture">>,
): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, options);
  // Safari loses the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    listen(input, ["change", "cancel"], () => {
      resolve(Array.from(input.files ?? [], incomingFile));
      input.remove();
    });
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickFiles: () => pick({ multiple: true }),
  pickPhotos: ({ several }) => pick({ accept: PHOTO_TYPES, multiple: several }),
  takePhoto: () => pick({ accept: PHOTO_TYPES, capture: "environment" }),
};
