import { attempt } from "../../ui/sheets/dialogs";
import { toast } from "../../ui/toast";
import { useApp } from "./app-context";

/** Copies a text and says "<name> copied". */
export function useCopy(): (name: string, text: string) => Promise<void> {
  const { sharing } = useApp();
  return (name, text) => attempt(() => sharing.copyText(text).then(() => toast(`${name} copied`)));
}
