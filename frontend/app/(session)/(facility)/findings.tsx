// The facility's open findings.
export { FindingsScreen as default } from "@/findings/findings-screen";
