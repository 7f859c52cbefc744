import { MAX_LINE_LENGTH } from "../../domain/records/fields";
import { askText } from "../../ui/sheets/dialogs";

export const askPassword = ({ fileName, wasWrong }: { fileName: string; wasWrong: boolean }) =>
  askText({
    title: "This PDF is locked",
    message: `Enter the password for ${fileName}. It is kept with the file, so you won't be asked again.`,
    confirmLabel: "Unlock",
    field: {
      label: "Password",
      secureTextEntry: true,
      autoCapitalize: "none",
      autoCorrect: false,
      maxLength: MAX_LINE_LENGTH,
      error: wasWrong ? "That password did not open it" : undefined,
    },
    check: (password) => password === "" && "Enter the password",
  });
