// Hints that the connection has come or gone. Only real requests decide whether we are online.
import NetInfo from "@react-native-community/netinfo";
import { apiUrl } from "./server";

// Left alone, NetInfo probes a third party's host. This must run before the first subscription.
NetInfo.configure({
  reachabilityUrl: `${apiUrl}/health`,
  reachabilityMethod: "HEAD",
  reachabilityTest: async (response) => response.status === 200,
});

/** Calls back once per change, though NetInfo fires several events for each. */
export function onNetworkHint(listener: (online: boolean) => void): () => void {
  let last: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    if (online === last) return;
    last = online;
    listener(online);
  });
}
