import { useState } from "react";
import { createDocument, updateDocument } from "../../actions/vault/save-document";
import { changedFields } from "../../domain/changes";
import { PERSONAL_DOCUMENT_KINDS } from "../../domain/records/personal-document";
import { routes } from "../../domain/routes";
import type { Task } from "../../domain/task";
import { DocumentForm, documentDetails, documentForm } from "../../domain/vault/document-form";
import { KIND_NAMES } from "../../domain/vault/documents";
import { parseTypedExpiry } from "../../domain/vault/typed-expiry";
import { Button } from "../../ui/button";
import { ChoiceChips } from "../../ui/chips";
import { DateField } from "../../ui/fields/date-time-fields";
import { TextField } from "../../ui/fields/text-field";
import { useEditor } from "../../ui/fields/use-editor";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { withProgress } from "../../ui/sheets/progress";
import { askPassword } from "../documents/ask-password";
import { useApp } from "../shell/app-context";
import { KIND_LOOKS } from "./kind-look";
import type { StoredDocument } from "./route-document";
import { type ScanEntry, ScansField } from "./scans-field";

const KIND_CHOICES = PERSONAL_DOCUMENT_KINDS.map((value) => ({
  value,
  label: value === "other" ? "Other" : KIND_NAMES[value],
  icon: KIND_LOOKS[value].glyph,
}));

export function DocumentEditor({ document, scans: storedScans = [] }: Partial<StoredDocument>) {
  const app = useApp();
  const [initial] = useState(() => ({ form: documentForm(document), scans: storedScans }));
  const { field, values, ...editor } = useEditor(DocumentForm, () => initial.form);
  const [scans, setScans] = useState<ScanEntry[]>(initial.scans);
  const added = scans.flatMap((scan) => ("file" in scan ? scan.file : []));
  const removedIds = initial.scans.filter((scan) => !scans.includes(scan)).map(({ id }) => id);
  const markSaved = useLeaveGuard(editor.hasEdits || added.length + removedIds.length > 0);
  const parent = document ? routes.myDocument(document.id) : routes.myDocuments;

  async function save(form: DocumentForm, task?: Task) {
    const options = { ...task, added, removedIds, askPassword };
    const details = documentDetails(form);
    if (document)
      await updateDocument(app, document.id, changedFields(documentDetails(initial.form), details), options);
    else await createDocument(app, details, options);
    markSaved();
    goBack(parent);
  }

  const submit = () =>
    editor.submit((form) =>
      added.length > 0 ? withProgress("Saving", (task) => save(form, task)) : save(form),
    );

  return (
    <Page
      title={document ? "Edit document" : "New document"}
      parent={parent}
      footer={<Button grow label="Save" busy={editor.isSaving} onPress={submit} />}
    >
      <ChoiceChips label="Kind" options={KIND_CHOICES} {...field("kind")} />
      <TextField
        label="Name"
        placeholder={`Optional, such as ${KIND_LOOKS[values.kind].exampleName}`}
        {...field("title")}
      />
      <TextField
        label="Holder"
        placeholder="Whose it is"
        autoCapitalize="words"
        autoCorrect={false}
        {...field("holder")}
      />
      <TextField
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        {...field("number")}
      />
      <DateField label="Expiry date" read={parseTypedExpiry} {...field("expiresOn")} />
      <ScansField value={scans} onChange={setScans} />
      <TextField label="Note" multiline {...field("note")} />
    </Page>
  );
}
