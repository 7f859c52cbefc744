import { checkFileSize } from "../../domain/documents/limits";
import { Refusal } from "../../domain/refusal";
import { readAll } from "../../ports/file-store";
import type { Needs } from "../app-context";

const COVER_SIDE = 1600;

/** A photo from the library as a JPEG of a size fit for a card, or nothing when the traveler cancels. */
export async function pickCover({
  pickers,
  engine,
}: Needs<"pickers" | "engine">): Promise<Uint8Array | undefined> {
  const [photo] = await pickers.pickPhotos({ several: false });
  if (!photo) return undefined;
  checkFileSize(photo.size);
  return engine.toJpeg(await readAll(photo), COVER_SIDE).catch((cause: unknown) => {
    throw new Refusal("This picture can't be opened", "A cover can be a JPEG, PNG or WebP photo.", { cause });
  });
}
