import Camera from "lucide-react-native/icons/camera";
import FileGlyph from "lucide-react-native/icons/file";
import ImageGlyph from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import type { AppContext } from "../../actions/app-context";
import type { NewDocument } from "../../actions/documents/stage-attachment";
import { lockOf } from "../../actions/lock/lock";
import { linkProblem } from "../../domain/documents/link";
import { askText, showMenu } from "../../ui/sheets/dialogs";

async function askLink(): Promise<NewDocument[]> {
  const url = await askText({
    title: "Add a link",
    confirmLabel: "Add link",
    field: {
      label: "Web address",
      placeholder: "https://",
      inputMode: "url",
      autoCapitalize: "none",
      autoCorrect: false,
    },
    check: linkProblem,
  });
  return url ? [{ url }] : [];
}

export interface PickerOptions {
  title?: string;
  several?: boolean;
  links?: boolean;
}

/** The attachment picker. Resolves to nothing when it is cancelled, or fails and says why. */
export async function pickDocuments(
  app: AppContext,
  { title = "Attach", several = true, links = true }: PickerOptions = {},
): Promise<NewDocument[]> {
  const { pickers } = app;
  let picked: NewDocument[] = [];
  const from = (source: () => Promise<NewDocument[]>) => async () => {
    picked = await lockOf(app).errand(source);
  };
  await showMenu(title, [
    { label: "Photo", icon: ImageGlyph, run: from(() => pickers.pickPhotos({ several })) },
    { label: "Camera", icon: Camera, run: from(() => pickers.takePhoto()) },
    { label: "File", icon: FileGlyph, run: from(() => pickers.pickFiles()) },
    links && { label: "Link", icon: Link, run: from(askLink) },
  ]);
  return several ? picked : picked.slice(0, 1);
}
