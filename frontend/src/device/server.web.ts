// The backend serves the web build, so the API is at the page's own origin.
export const apiUrl = `${window.location.origin}/api`;
