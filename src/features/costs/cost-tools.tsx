import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import FileText from "lucide-react-native/icons/file-text";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { StyleSheet } from "react-native";
import type { AppContext } from "../../actions/app-context";
import { setBudget } from "../../actions/costs/set-budget";
import { likelyCurrency, localCurrency } from "../../domain/costs/likely-currency";
import { foreignCurrencies } from "../../domain/costs/rate-needs";
import type { Trip } from "../../domain/records/trip";
import { Chip } from "../../ui/chips";
import { Inline } from "../../ui/layout";
import { useSurroundings } from "../../ui/surroundings";
import { useApp } from "../shell/app-context";
import { askMoney } from "./ask-money";
import { showConverter } from "./converter";
import { showReportMenu } from "./report-menu";
import type { TripCosts } from "./use-costs";

const askBudget = (app: AppContext, { id, budget }: Trip, homeCurrency: string) =>
  askMoney({
    title: "Budget",
    message: "What do you plan to spend on the whole trip?",
    label: "Amount",
    initial: budget ?? { currency: homeCurrency },
    check: ({ amount }) => Number(amount) <= 0 && "Enter more than zero",
    save: (money) => setBudget(app, id, money),
    remove: budget && (() => setBudget(app, id, undefined)),
  });

export function CostTools(tripCosts: TripCosts) {
  const app = useApp();
  const { today } = useSurroundings();
  const { record, costs, pricing } = tripCosts;
  const openConverter = () =>
    showConverter([
      likelyCurrency(record, today),
      localCurrency(record, today),
      ...foreignCurrencies([record], pricing.homeCurrency),
    ]);
  return (
    <Inline wrap gap="sm">
      <Chip icon={ArrowLeftRight} label="Converter" style={styles.tool} onPress={openConverter} />
      <Chip
        icon={PiggyBank}
        label="Budget"
        style={styles.tool}
        onPress={() => askBudget(app, record.trip, pricing.homeCurrency)}
      />
      {costs.length > 0 && (
        <Chip
          icon={FileText}
          label="Report"
          style={styles.tool}
          onPress={() => showReportMenu(app, tripCosts)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
