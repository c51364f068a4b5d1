// Compile the production entry for iOS and Android, and check that no dev/ module is in it.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "./expo.mjs";

const PLATFORMS = ["ios", "android"];
const outputDirectory = mkdtempSync(path.join(tmpdir(), "takeboard-bundles-"));

runExpo([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  "--output-dir",
  outputDirectory,
]);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8"));
  const appSources = sources.filter((source) => source.includes("apps/native/"));
  const devSource = appSources.find((source) => /apps\/native\/(dev|test|e2e)\//.test(source));
  if (appSources.length === 0) throw new Error(`The ${platform} source map lists no app module.`);
  if (devSource) throw new Error(`The ${platform} production bundle contains ${devSource}.`);
  console.log(`${platform}: ${appSources.length} app modules, none from dev/`);
}
rmSync(outputDirectory, { recursive: true });
