// A page can't open the browser's settings, so it can only say where they are.
export const permissionHelp = "Allow it in the site settings beside your browser's address bar.";

export const openSystemSettings = null;
