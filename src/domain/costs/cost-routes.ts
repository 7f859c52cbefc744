import { routes } from "../routes";

export const costRoutes = {
  newExpense: (tripId: string) => `${routes.trip(tripId)}/expenses/new`,
  expense: (tripId: string, expenseId: string) =>
    `${routes.trip(tripId)}/expenses/${encodeURIComponent(expenseId)}`,
};
