import { execFileSync } from "node:child_process";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { ROOT_DIRECTORY } from "./server.mjs";

export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/native");
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/**
 * Run the Expo CLI with `args` in the app's directory. Throws if it fails.
 * @param {string[]} args
 * @param {Record<string, string>} environment
 */
export function runExpo(args, environment = {}) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, ...environment },
  });
}

/** Give the dev project the app's `public/` files. Expo refuses a directory or link outside a project. */
export function copyPublicFilesToDevProject() {
  cpSync(path.join(APP_DIRECTORY, "public"), path.join(APP_DIRECTORY, "dev/public"), {
    recursive: true,
  });
}
