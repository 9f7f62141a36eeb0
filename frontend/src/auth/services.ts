// What a session is handed of the world. The app gives it the phone; tests give it their own.
import type { Api } from "../api/api";
import type { Connection } from "../db/connection";
import type { Device } from "../sync/device";

export interface Services extends Device {
  openConnection(): Promise<Connection>;
  connect(token: string | null): Api;
  tokens: {
    /** Rejects while the keychain is locked. */
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
  };
  sso: {
    redirectUri(): string;
    createPkce(): Promise<{ verifier: string; challenge: string }>;
    /** The query that the provider sent back, or null if the person closed the browser. */
    open(getUrl: () => Promise<string>): Promise<URLSearchParams | null>;
  };
}
