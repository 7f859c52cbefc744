import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Wallet from "lucide-react-native/icons/wallet";
import type { ExpenseCategory } from "../../domain/records/expense";
import { CATEGORY_GLYPHS } from "../../ui/event-icon";
import type { Glyph } from "../../ui/icon";
import type { ColorName } from "../../ui/theme";

export const CATEGORY_LOOKS: Record<ExpenseCategory, { glyph: Glyph; color: ColorName }> = {
  transport: { glyph: CarTaxiFront, color: "flight" },
  lodging: { glyph: CATEGORY_GLYPHS.hotel, color: "hotel" },
  food: { glyph: CATEGORY_GLYPHS.restaurant, color: "restaurant" },
  activities: { glyph: CATEGORY_GLYPHS.event, color: "event" },
  shopping: { glyph: ShoppingBag, color: "train" },
  other: { glyph: Wallet, color: "other" },
};
