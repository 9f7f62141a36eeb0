// Everything that a screen knows of the session, the store and syncing.
export type { WalkRow } from "@/sync/views/finished-walks";
export type { PhotoView } from "@/sync/views/photos";
export type { UnitView } from "@/sync/views/units";
export type { LiveWalk } from "@/sync/views/walks";
export * from "./account";
export * from "./history";
export * from "./photos";
export * from "./records";
export { SessionProvider, useSession } from "./session";
export * from "./sync";
export type { Paged } from "./use-pages";
export * from "./walk-in-front";
export * from "./walks";
export * from "./writing";
