// Where the backend is. A phone build is given the address as WALKTHROUGH_SERVER (app.config.ts).
import Constants from "expo-constants";

const server: unknown = Constants.expoConfig?.extra?.server;
if (typeof server !== "string") {
  throw new Error("This build has no server address. Set WALKTHROUGH_SERVER and build it again.");
}

export const apiUrl = `${server}/api`;
