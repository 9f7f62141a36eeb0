// Opens SQLite on a phone.
export { openExpoConnection as openConnection } from "./expo-connection";
