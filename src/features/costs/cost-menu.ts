import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Pencil from "lucide-react-native/icons/pencil";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Trash from "lucide-react-native/icons/trash";
import type { AppContext } from "../../actions/app-context";
import { deleteExpense } from "../../actions/costs/save-expense";
import { enterCharge, freezeRates, unsettle } from "../../actions/costs/settle-costs";
import { type Cost, isRefund } from "../../domain/costs/cost";
import { costRoutes } from "../../domain/costs/cost-routes";
import type { Pricing } from "../../domain/costs/pricing";
import { frozenAtRate } from "../../domain/costs/settle";
import type { Format } from "../../domain/format";
import { formatMoney } from "../../domain/money/format-money";
import { describeRate } from "../../domain/money/rates";
import { routes } from "../../domain/routes";
import { confirmDelete, type MenuItem, showMenu } from "../../ui/sheets/dialogs";
import { askMoney } from "./ask-money";

function askCharge(app: AppContext, cost: Cost, homeCurrency: string, { locale }: Format) {
  const { settled } = cost;
  return askMoney({
    title: cost.title,
    message: `What does your statement show for this ${formatMoney(cost, locale)}, with any fees?`,
    label: `Amount in ${homeCurrency}`,
    initial:
      settled?.by === "charge" && settled.currency === homeCurrency ? settled : { currency: homeCurrency },
    fixedCurrency: true,
    check: ({ currency }) => currency !== homeCurrency && `Enter it in ${homeCurrency}, your home currency`,
    save: (charge) => enterCharge(app, cost, charge),
  });
}

function settlingItems(
  app: AppContext,
  cost: Cost,
  pricing: Pricing,
  format: Format,
): (MenuItem | undefined)[] {
  const frozen = frozenAtRate(cost, pricing);
  return [
    {
      label: `Enter amount ${isRefund(cost) ? "credited" : "charged"}`,
      detail: "From your card or bank statement",
      icon: CreditCard,
      run: () => askCharge(app, cost, pricing.homeCurrency, format),
    },
    frozen && {
      label: `Freeze at ${formatMoney(frozen, format.locale)}`,
      detail: describeRate(cost, frozen, format.decimalMark()),
      icon: Lock,
      run: () => freezeRates(app, cost.tripId, [cost], pricing),
    },
    cost.settled && { label: "Use the daily rate again", icon: LockOpen, run: () => unsettle(app, cost) },
  ];
}

async function deleteAfterAsking(app: AppContext, cost: Cost) {
  const message = cost.receiptId && "This also deletes its receipt. It cannot be undone.";
  if (await confirmDelete(cost.title, message)) await deleteExpense(app, cost);
}

export function showCostMenu(app: AppContext, cost: Cost, pricing: Pricing, format: Format): Promise<void> {
  const { id, tripId, event, receiptId } = cost;
  return showMenu(cost.title, [
    {
      label: event ? "Edit event" : "Edit",
      icon: Pencil,
      run: () => router.navigate(event ? routes.editEvent(tripId, id) : costRoutes.expense(tripId, id)),
    },
    receiptId !== undefined && {
      label: "Show receipt",
      icon: ReceiptText,
      run: () => router.navigate(routes.ticket(tripId, receiptId)),
    },
    ...(cost.currency === pricing.homeCurrency ? [] : settlingItems(app, cost, pricing, format)),
    !event && { label: "Delete", icon: Trash, destructive: true, run: () => deleteAfterAsking(app, cost) },
  ]);
}
