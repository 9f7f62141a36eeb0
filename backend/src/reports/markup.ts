// HTML for mail clients, in which users' text can only be text.
import escapeHtml from "escape-html";
import { present } from "./lists";

/** Markup that `tag` made. Any other string that is given to it is escaped. */
type Markup = { html: string };
export type Child = Markup | string | false | undefined;

/** Mail clients drop style sheets, so every element carries its own style. */
export function tag(name: string, style: string, ...children: Child[]): Markup {
  const inner = present(children).map((child) =>
    typeof child === "string" ? escapeHtml(child) : child.html,
  );
  return { html: `<${name} style="${style}">${inner.join("")}</${name}>` };
}
