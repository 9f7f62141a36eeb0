// Writes .expo/types/router.d.ts from the files in app/, so that tsc checks every href.
// This is Expo's way to do so without a development server. It leaves our tsconfig.json as it is.
import { expo } from "./expo";

await expo(["customize", "tsconfig.json"]);
