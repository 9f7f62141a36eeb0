// A browser's Back and Reload, which a phone doesn't have. See the web twin.

/** While `onBack` is given, Back calls it and stays on the page. The latest to ask is the one called. */
export const useBrowserBack: (onBack: (() => void) | null) => void = () => undefined;

/** While `unsaved`, the browser asks before it reloads, closes or leaves the app. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
