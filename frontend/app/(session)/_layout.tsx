// Everything that needs the phone's database.
import { SessionProvider } from "@/data";
import { SessionNavigator } from "@/session/session-navigator";

export default function SessionLayout() {
  return (
    <SessionProvider>
      <SessionNavigator />
    </SessionProvider>
  );
}
