// Any address that no other route matches.
export { NotFoundScreen as default } from "@/navigation/not-found-screen";
