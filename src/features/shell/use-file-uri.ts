import { useEffect, useState } from "react";
import { useApp } from "./app-context";

/** An address for a stored picture, held while the component shows it. Nothing while it loads or is missing. */
export function useFileUri(path: string | undefined): string | undefined {
  const { files } = useApp();
  const [loaded, setLoaded] = useState<{ path: string; uri?: string }>();
  useEffect(() => {
    if (!path) return;
    let isWanted = true;
    const opening = files.address(path).catch(() => undefined);
    void opening.then((address) => isWanted && setLoaded({ path, uri: address?.uri }));
    return () => {
      isWanted = false;
      setLoaded(undefined);
      void opening.then((address) => address?.release());
    };
  }, [files, path]);
  return loaded?.path === path ? loaded?.uri : undefined;
}
