// Opens the dialler with a number as an FMS holds it, such as "(555) 010-0199 ext. 12".
import { openURL } from "expo-linking";

/** False if there is nothing to dial, or nothing to dial it with, as on most tablets. */
export async function callNumber(number: string): Promise<boolean> {
  const [main = "", extension = ""] = number.trim().split(/ext|x|#/i);
  const digits = main.replace(/(?!^)\+|[^\d+]/g, "");
  const afterPause = extension.replace(/\D/g, "");
  if (!/\d/.test(digits)) return false;
  return openURL(`tel:${digits}${afterPause && `,${afterPause}`}`).then(
    () => true,
    () => false,
  );
}
