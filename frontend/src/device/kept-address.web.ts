// With no navigator drawn, the router guesses an address, and another reload would go there.
import { useEffect, useState } from "react";

/** While `keep`, the address stays the one at which the caller was first drawn. */
export function useKeptAddress(keep: boolean): void {
  const [address] = useState(location.href);
  useEffect(() => {
    if (!keep) return;
    // The router writes its guess once this render has been committed.
    const timer = setTimeout(() => history.replaceState(history.state, "", address));
    return () => clearTimeout(timer);
  });
}
