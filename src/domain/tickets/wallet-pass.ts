export interface PassField {
  key: string;
  label?: string;
  value: string;
  /** Set when `value` is an ISO date and time, to be shown in the device's locale as the wall time written. */
  shows?: "date" | "time" | "date-time";
  /** Set when that time is written in UTC, and so must first be moved to the event's zone, or else the device's. */
  isUtc?: boolean;
  /** Set when `value` is an amount in this currency. */
  currency?: string;
}

/** A Wallet pass as it is shown, with its texts translated. */
export interface WalletPass {
  style: "boardingPass" | "eventTicket" | "coupon" | "storeCard" | "generic";
  transit?: "air" | "train" | "bus" | "boat" | "generic";
  organization: string;
  description: string;
  logoText?: string;
  /** `#rrggbb`. */
  colours: { background?: string; foreground?: string; label?: string };
  /** PNG files in base64. */
  images: { logo?: string; strip?: string; thumbnail?: string };
  fields: Record<"header" | "primary" | "secondary" | "auxiliary" | "back", PassField[]>;
  /** Printed under the code. */
  altText?: string;
  voided?: boolean;
}
