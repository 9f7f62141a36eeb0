// The facility's home.
export { HomeScreen as default } from "@/home/home-screen";
