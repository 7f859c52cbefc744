import { useCallback, useEffect, useState } from "react";
import { refreshRates } from "../../actions/costs/refresh-rates";
import { useApp } from "../shell/app-context";
import { useIsOnline } from "../shell/use-is-online";

export interface RateRefresh {
  isOnline: boolean;
  isBusy: boolean;
  failure?: unknown;
  retry(): void;
}

/** Refreshes stale rates while they are wanted: at once, and when the connection or the app comes back. */
export function useRateRefresh(isWanted: boolean): RateRefresh {
  const app = useApp();
  const isOnline = useIsOnline();
  const [state, setState] = useState<Pick<RateRefresh, "isBusy" | "failure">>({ isBusy: isWanted });
  const retry = useCallback(() => {
    setState({ isBusy: true });
    refreshRates(app).then(
      () => setState({ isBusy: false }),
      (failure: unknown) => setState({ isBusy: false, failure }),
    );
  }, [app]);
  useEffect(() => {
    if (!isWanted || !isOnline) return;
    retry();
    return app.device.onForegroundChange((inForeground) => inForeground && retry());
  }, [app, isWanted, isOnline, retry]);
  return { ...state, isOnline, retry };
}
