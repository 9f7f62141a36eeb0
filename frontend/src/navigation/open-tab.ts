// Goes to one of the five tabs, closing the screens above them so that the stack never piles up.
import { router, type Href } from "expo-router";

export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
