// The palette chosen on this device. It is needed for the first frame, before the database opens,
// and says nothing about a person, so it outlives a sign-out.
import * as SecureStore from "expo-secure-store";

const KEY = "palette";

export const paletteSetting = {
  read(): string | null {
    try {
      return SecureStore.getItem(KEY);
    } catch {
      return null; // A locked keychain is no reason not to start.
    }
  },
  write: (name: string): Promise<void> => SecureStore.setItemAsync(KEY, name),
};
