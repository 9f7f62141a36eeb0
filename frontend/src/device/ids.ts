// Ids for the records that the phone creates. Hermes has no crypto of its own.
import { randomUUID } from "expo-crypto";

export function newId(): string {
  return randomUUID();
}
