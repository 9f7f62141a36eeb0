// A phone has no address bar to keep right. See the web twin.
export const useKeptAddress: (keep: boolean) => void = () => undefined;
