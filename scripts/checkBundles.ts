// Fails if a phone bundle that `expo export --source-maps` wrote to dist/ contains development code.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const DEVELOPMENT_MODULE = /^\/(dev|test|__tests__|e2e|bench|scripts)\//;

function listBundledModules(platform: string): string[] {
    const outputDirectory = join("dist/_expo/static/js", platform);
    const sourceMapNames = readdirSync(outputDirectory).filter((name) => name.endsWith(".map"));
    return sourceMapNames.flatMap((name) => JSON.parse(readFileSync(join(outputDirectory, name), "utf8")).sources);
}

for (const platform of ["ios", "android"]) {
    const modulePaths = listBundledModules(platform);
    if (!modulePaths.includes("/App.tsx")) throw new Error(`The ${platform} source map does not list /App.tsx`);
    const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE.test(path));
    if (developmentPaths.length > 0) throw new Error(`The ${platform} bundle contains ${developmentPaths.join(", ")}`);
    console.log(`${platform}: ${modulePaths.length} modules, no development code`);
}
