import { freshRecord } from "../../src/domain/records/fresh-record";

export const aPassport = (fields = {}) => ({
  ...freshRecord(Date.parse("2027-01-01T09:00:00Z")),
  kind: "passport",
  title: "Passport",
  holder: "Ngozi Okafor",
  number: "X9000123",
  expiresOn: "2027-09-30",
  scanIds: [],
  ...fields,
});
