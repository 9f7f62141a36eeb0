// Sync status.
export { SyncScreen as default } from "@/session/sync-screen";
