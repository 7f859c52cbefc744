import type { Attachment } from "../domain/records/attachment";
import type { Library } from "../domain/records/library";
import type { IncomingFile } from "../ports/pickers";
import { type Attacher, type AttachOptions, stageAttachment } from "./documents/stage-attachment";

/** Saves an edit and the file that comes with it, if any, together or not at all. `recipe` places the attachment. */
export function commitWithFile(
  app: Attacher,
  tripId: string,
  { file, ...options }: AttachOptions & { file?: IncomingFile },
  recipe: (library: Library, attachment?: Attachment) => void,
): Promise<void> {
  if (!file) return app.store.commit(recipe);
  return app.store.stage(async (staging) => {
    const attachment = await stageAttachment(app, staging, tripId, file, options);
    await staging.commit((library) => recipe(library, attachment));
  });
}
