// The Walks tab.
export { CompletedWalksScreen as default } from "@/reports/completed-walks-screen";
