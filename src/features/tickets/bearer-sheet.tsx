import { setBearer } from "../../actions/gate/edit-tickets";
import { BearerForm } from "../../domain/tickets/bearer-form";
import type { Ticket } from "../../domain/tickets/ticket";
import { Button } from "../../ui/button";
import { TextField } from "../../ui/fields/text-field";
import { useEditor } from "../../ui/fields/use-editor";
import { presentSheet } from "../../ui/sheets/present";
import { useApp } from "../shell/app-context";

function BearerEditor({ ticket, onSaved }: { ticket: Ticket; onSaved(): void }) {
  const app = useApp();
  const editor = useEditor(BearerForm, () => ({ traveler: ticket.traveler ?? "", seat: ticket.seat ?? "" }));
  const save = () => editor.submit((form) => setBearer(app, ticket, form).then(onSaved));
  return (
    <>
      <TextField
        label="Traveler"
        autoCapitalize="words"
        {...editor.field("traveler")}
        onSubmitEditing={save}
      />
      <TextField label="Seat" autoCapitalize="characters" {...editor.field("seat")} onSubmitEditing={save} />
      <Button label="Save" busy={editor.isSaving} onPress={save} />
    </>
  );
}

export const editBearer = (ticket: Ticket): Promise<unknown> =>
  presentSheet({ title: "Name and seat", sticky: true }, (close) => (
    <BearerEditor ticket={ticket} onSaved={close} />
  ));
