export interface Screen {
  /** Keeps the screen awake and, where the platform allows, at full brightness. Repeating either is harmless. */
  brighten(): Promise<void>;
  restore(): Promise<void>;
}
