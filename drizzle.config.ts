import { defineConfig } from "drizzle-kit";

export default defineConfig({
    dialect: "sqlite",
    schema: "./api/database/schema",
    out: "./api/database/migrations",
});
