// Renders the app's real routes for a screen test: signed in, on the stand-in and on real SQLite.
import path from "node:path";
import type { CommandInput, CommandType } from "@walkthrough/core";
import { act, renderRouter, screen, type MockContextConfig } from "expo-router/testing-library";
import { StandIn, type Login } from "@/api/testing/stand-in";
import type { Session } from "@/auth/session";
import { createTestDisk } from "@/db/testing/sql-js";
import { submit } from "@/sync/actions/submit";
import { phone } from "@/testing/phone";
import * as singleton from "../app-session";
import { createSession } from "../create-session";

type Submit = <Type extends CommandType>(
  type: Type,
  data: CommandInput<Type>,
) => ReturnType<typeof submit<Type>>;

export interface Options {
  as?: Login;
  /** False starts at Sign-in, with `as` at the keyboard. */
  signedIn?: boolean;
  /** Null starts at the picker. */
  facility?: string | null;
  /** A function is asked after `prepare`, so it can name what that made. */
  url?: string | (() => string);
  /** Runs once signed in and before anything is drawn. The phone then syncs. */
  prepare?: (app: { server: StandIn; store: { submit: Submit } }) => unknown;
}

const ROUTES = path.resolve(__dirname, "../../../app");

let stopApp: (() => void) | undefined;
afterEach(() => stopApp?.());

/** Resolves once the database has been read. */
const started = (session: Session) =>
  new Promise<void>((resolve) =>
    session.changed.subscribe(() => session.state.status !== "starting" && resolve()),
  );

/** `routes` are the app's own, unless a test of the hooks brings some. */
export async function renderApp(options: Options = {}, routes: MockContextConfig = ROUTES) {
  const { as = "manager", signedIn = true, url = "/", prepare } = options;
  jest.useRealTimers();
  const disk = await createTestDisk();
  // Before the session sets any, since the router switches to fake timers as it renders.
  jest.useFakeTimers();
  const server = new StandIn();
  server.nextLogin = as;
  phone.browser = async (_, redirectUri) => `${redirectUri}?${server.redirectQuery()}`;

  let session: Session;
  const launch = async () => {
    stopApp?.();
    session = createSession({
      openConnection: async () => disk.connect(),
      connect: server.connect,
    });
    stopApp = () => {
      session.engine?.stop();
      disk.kill();
    };
    jest.spyOn(singleton, "appSession").mockReturnValue(session);
    await started(session);
  };
  const draw = async (initialUrl: string) => {
    renderRouter(routes, { initialUrl });
    await act(async () => undefined);
  };
  const engine = () => {
    if (!session.engine) throw new Error(`Not signed in: ${JSON.stringify(session.state)}`);
    return session.engine;
  };
  const save: Submit = (type, data) => submit(engine().store, type, data);

  await launch();
  if (signedIn) await session!.signIn();
  if (session!.engine) {
    const { facility = engine().store.user.facilityIds[0] } = options;
    if (facility) await engine().store.chooseFacility(facility);
    await engine().syncNow();
  }
  await prepare?.({ server, store: { submit: save } });
  if (prepare) await session!.engine?.syncNow();
  await draw(typeof url === "function" ? url() : url);

  return {
    server,
    disk,
    store: {
      submit: (async (type, data) => {
        let outcome;
        await act(async () => void (outcome = await save(type, data)));
        return outcome;
      }) as Submit,
    },
    /** Sends everything, photos too, and downloads what has changed. */
    sync: () =>
      act(async () => {
        await engine().trySend();
        await session.engine?.syncNow();
      }),
    /** Kills the app and opens it again, on the same database and keychain. */
    async restart(nextUrl = "/") {
      screen.unmount();
      await launch();
      await draw(nextUrl);
    },
  };
}
