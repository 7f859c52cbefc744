import { waitFor } from "@testing-library/react-native";
import { changeSettings } from "../../src/actions/change-settings";
import { routes } from "../../src/domain/routes";
import { aFlight, aTrip } from "../support/records";
import { launchApp, phone, press, see, type } from "./support/launch-app";

it("converts, adds and freezes costs, and shares them as a spreadsheet and a PDF", async () => {
  const flight = aFlight({ costAmount: "108.00", costCurrency: "USD", endTimeZone: "America/New_York" });
  const app = await launchApp({
    trips: [aTrip({ id: "trip", destination: "New York", events: [flight] })],
    path: routes.tripCosts("trip"),
    prepare: (earlier) => changeSettings(earlier, { homeCurrency: "EUR" }),
  });
  await see(/100[.,]00/);

  await press("Add expense");
  await type("Amount", "54");
  await press("Shopping", "radio");
  await press("Save");
  await see(/150[.,]00/);
  await press(/^Shopping/);
  await press(/^Freeze at/);
  await see(/Rate frozen/);
  expect((await app.stored()).trips[0].expenses).toMatchObject([
    { amount: "54.00", currency: "USD", settled: { amount: "50", currency: "EUR" } },
  ]);

  await press("Converter");
  await type("Amount", "27");
  await see(/25[.,]00/);
  await press("Close");

  await press("Report");
  await press("Spreadsheet (CSV)");
  await press("Report");
  await press("PDF of the costs alone");
  await waitFor(() =>
    expect(phone.sent.files).toMatchObject([
      { name: "Expenses 2027-05-10 New York.csv" },
      { name: "Expenses 2027-05-10 New York.pdf" },
    ]),
  );
});
