// For `npm run migration -w backend`, which writes the SQL for a change to any domain's tables.
import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./src/*/tables.ts",
  out: "./migrations",
});
