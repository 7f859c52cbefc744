import { type } from "arktype";
import { formRules, tooLong } from "../form-rules";
import { MAX_LINE_LENGTH } from "../records/fields";

const Fields = type({ traveler: "string", seat: "string" });
export type BearerForm = typeof Fields.infer;

export const BearerForm = Fields.narrow(
  formRules<BearerForm>(({ traveler, seat }) => ({
    traveler: tooLong(traveler, MAX_LINE_LENGTH),
    seat: tooLong(seat, MAX_LINE_LENGTH),
  })),
);
