// The five destinations of the bottom bar and the rail, and the screens that belong under each.

export const TABS = [
  { label: "Home", href: "/", icon: "grid", screens: ["delinquency", "findings"] },
  { label: "Units", href: "/units", icon: "cube", screens: ["units", "unit"] },
  { label: "Tasks", href: "/tasks", icon: "checkbox", screens: ["tasks", "task"] },
  { label: "Walks", href: "/walks", icon: "footsteps", screens: ["walks", "completed"] },
  {
    label: "More",
    href: "/more",
    icon: "ellipsis-horizontal-circle",
    screens: ["more", "settings", "sync", "template"],
  },
] as const;

export type Tab = (typeof TABS)[number];

/** The tab that a path belongs under, or null inside a walk, whose buttons take the bar's place. */
export function tabOf(path: string): Tab | null {
  const [, screen = ""] = path.split("/");
  if (screen === "walk") return null;
  return TABS.find((tab) => tab.screens.some((name) => name === screen)) ?? TABS[0];
}
