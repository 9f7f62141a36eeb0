// The one way to the server for one sign-in. It knows how the last real request went, and once
// it is cut, a reply that was still on its way is thrown away unread.
import { ApiError, failedWith, refusedWith, type Api } from "../../api/api";
import { Signal } from "../signal";

export type Trouble = "offline" | "unavailable";

export function troubleOf(error: unknown): Trouble | null {
  if (failedWith(error, "offline", "timeout")) return "offline";
  return failedWith(error, "unavailable") ? "unavailable" : null;
}

export class Link {
  state: "untried" | "ok" | Trouble = "untried";
  readonly changed = new Signal();
  /** The server will no longer take this token. */
  readonly ended = new Signal<ApiError>();
  isCut = false;

  constructor(private readonly api: Api) {}

  async call<Reply>(request: (api: Api) => Promise<Reply>): Promise<Reply> {
    this.assertWhole();
    try {
      const reply = await request(this.api);
      this.assertWhole();
      this.setState("ok");
      return reply;
    } catch (error) {
      this.assertWhole();
      if (refusedWith(error, "unauthenticated", "account_inactive", "sso_disabled"))
        this.end(error);
      if (error instanceof ApiError) this.setState(troubleOf(error) ?? "ok");
      throw error;
    }
  }

  isReachable(): Promise<boolean> {
    return this.call((api) => api.health()).then(
      () => true,
      () => false,
    );
  }

  address(path: string) {
    return this.api.address(path);
  }

  /** To the caller it looks like being offline, so that its work is kept and nothing is blamed. */
  end(reason: ApiError): never {
    this.cut();
    this.ended.emit(reason);
    throw new ApiError("offline");
  }

  cut(): void {
    this.isCut = true;
  }

  private assertWhole(): void {
    if (this.isCut) throw new ApiError("offline");
  }

  private setState(state: Link["state"]): void {
    if (state === this.state) return;
    this.state = state;
    this.changed.emit();
  }
}
