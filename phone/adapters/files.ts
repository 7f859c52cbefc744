import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "../../src/ports/file-store";
import { append, clearCaches, encodePath, fileSource, removeIfThere } from "./disk";

const ROOT_FOLDER = "library";

/** Records hold only the relative path, since iOS moves the app's folder with each update. */
function uriOf(path: string): string {
  if (path.split("/").some((part) => /^\.{0,2}$/.test(part))) {
    throw new Error(`"${path}" is not a path inside the app's storage`);
  }
  return `${Paths.join(Paths.document, ROOT_FOLDER)}/${encodePath(path)}`;
}

const pathsIn = (folder: Directory, path: string): string[] =>
  folder.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name}`;
    return entry instanceof Directory ? pathsIn(entry, entryPath) : entryPath;
  });

export const phoneFiles: FileStore = {
  async write(path, bytes) {
    const file = new File(uriOf(path));
    // Moved into place only when whole, so that a full disk or a crash leaves no half of a file there.
    const draft = new File(Paths.cache, "unfinished-write");
    try {
      draft.create({ overwrite: true });
      append(draft, bytes);
      new Directory(file.uri, "..").create({ intermediates: true, idempotent: true });
      draft.moveSync(file, { overwrite: true });
    } catch (error) {
      removeIfThere(draft);
      throw error;
    }
  },
  async open(path) {
    const file = new File(uriOf(path));
    return file.exists ? fileSource(file) : undefined;
  },
  async address(path) {
    const file = new File(uriOf(path));
    return file.exists ? { uri: file.uri, release() {} } : undefined;
  },
  async remove(path) {
    removeIfThere(new File(uriOf(path)));
    removeIfThere(new Directory(uriOf(path)));
  },
  async list(path) {
    const folder = new Directory(uriOf(path));
    return folder.exists ? pathsIn(folder, path) : [];
  },
  clearCaches: async () => clearCaches(),
};
