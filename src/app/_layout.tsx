export { RootLayout as default } from "../features/shell/root-layout";
export { ScreenFailure as ErrorBoundary } from "../features/shell/screen-failure";
