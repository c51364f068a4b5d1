// Compile the production entry to Hermes bytecode for iOS and Android, and check each bundle's
// size and that no dev/ module is in it.
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "./expo.mjs";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_MB = 10;

/**
 * Throw if the bundle of `platform` is too large or contains a development module.
 * @param {string} outputDirectory
 * @param {string} platform
 */
function checkBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const appSources = sources.filter((source) => source.includes("apps/native/"));
  const devSource = appSources.find((source) => /apps\/native\/(dev|test|e2e)\//.test(source));
  const sizeMb = statSync(bundlePath).size / 1e6;

  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${appSources.length} app modules`);
  if (appSources.length === 0) throw new Error(`The ${platform} source map lists no app module.`);
  if (devSource) throw new Error(`The ${platform} production bundle contains ${devSource}.`);
  if (sizeMb > MAX_BUNDLE_MB)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "takeboard-bundles-"));
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpo(["export", ...platformArgs, "--source-maps", "--output-dir", outputDirectory]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
