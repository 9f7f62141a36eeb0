// The palette chosen in this browser.
import type * as native from "./palette-setting";

const KEY = "palette";

export const paletteSetting: typeof native.paletteSetting = {
  read: () => localStorage.getItem(KEY),
  write: async (name) => localStorage.setItem(KEY, name),
};
