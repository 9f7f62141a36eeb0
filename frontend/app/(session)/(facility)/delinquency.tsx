// The delinquency queue.
export { DelinquencyScreen as default } from "@/delinquency/delinquency-screen";
