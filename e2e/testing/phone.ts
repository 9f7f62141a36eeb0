// The app in a browser of its own, with the steps that every journey takes.
import type { DemoLogin } from "@walkthrough/sandbox/demo/accounts";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import type { Browser, BrowserContext, Locator, Page } from "playwright-core";

export interface PhoneOptions {
  /** Leave out to stay on Sign-in. */
  login?: DemoLogin;
  /** The facility to open once signed in. Null stays on the picker. */
  facility?: string | null;
  width?: number;
  camera?: boolean;
  /** Runs before the app first loads. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

type Role = Parameters<Page["getByRole"]>[0];

/**
 * Scrolls, lets the target come to rest, then presses. `click` alone presses in the frame of its
 * scroll, while a list is still measuring the rows that came into view, and they move under it.
 */
export async function tapOn(target: Locator) {
  await target.hover();
  await target.click();
}

export class Phone {
  /** Uncaught errors, calls to other hosts, and anything that the content security policy blocked. */
  readonly errors: string[] = [];
  page!: Page;

  private constructor(
    readonly context: BrowserContext,
    readonly url: string,
  ) {
    context.on("weberror", (error) => this.errors.push(String(error.error().stack)));
    context.on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      const leaves = /^(http|ws)/.test(protocol) && hostname !== new URL(url).hostname;
      if (leaves) this.errors.push(`The app called another host: ${request.url()}`);
    });
    context.on("console", (line) => {
      if (line.text().includes("Content Security Policy")) this.errors.push(line.text());
    });
  }

  static async open(
    browser: Pick<Browser, "newContext">,
    url: string,
    options: PhoneOptions = {},
  ): Promise<Phone> {
    const { login, facility = "north", width = 390, camera = true, prepare } = options;
    const context = await browser.newContext({
      viewport: { width, height: 844 },
      timezoneId: "America/Los_Angeles",
      permissions: camera ? ["camera", "microphone"] : [],
    });
    context.setDefaultTimeout(30_000);
    await prepare?.(context);

    const phone = new Phone(context, url);
    await phone.launch();
    if (login) await phone.signIn(login);
    if (login && facility) await phone.openFacility(facility);
    return phone;
  }

  private async launch(path = "/") {
    this.page = await this.context.newPage();
    await this.page.goto(this.url + path);
  }

  /** Screens that are stacked under the one in front stay in the page, hidden. */
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });

  control = (name: string | RegExp, role: Role = "button") =>
    this.page.getByRole(role, { name, exact: true });

  see = (text: string | RegExp) => this.text(text).first().waitFor();

  tap = (name: string | RegExp, role?: Role) => tapOn(this.control(name, role).last());

  type = (label: string, text: string) => this.control(label, "textbox").last().fill(text);

  async signIn(login: DemoLogin) {
    const popup = this.context.waitForEvent("page");
    await this.tap("Sign in with SSO");
    await (await popup).locator(`button[value="${login}"]`).click({ noWaitAfter: true });
  }

  async openFacility(id: string) {
    await this.tap(new RegExp(DEMO_SITES.find((site) => site.id === id)!.name));
    await this.see(/^Start walk$/i);
  }

  /** Waits until the app is stored for use with no network, then takes the network away. */
  async goOffline() {
    await this.page.evaluate("navigator.serviceWorker.ready.then(() => {})");
    await this.context.setOffline(true);
  }

  goOnline = () => this.context.setOffline(false);

  /** Ends the session on the server, with the phone none the wiser. */
  async expireToken() {
    const token = await this.page.evaluate("localStorage.getItem('session-token')");
    const headers = { authorization: `Bearer ${token}` };
    const reply = await fetch(`${this.url}/api/auth/sign-out`, { method: "POST", headers });
    if (!reply.ok) throw new Error(await reply.text());
  }

  /** Ends the app with no warning, and starts it again. */
  async kill(path?: string) {
    await this.page.close();
    await this.launch(path);
  }

  close = () => this.context.close();
}
