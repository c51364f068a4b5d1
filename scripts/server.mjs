import { spawn, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://localhost:5432/takeboard";

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/server");
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);

/** @param {Record<string, string>} environment */
function getSpawnOptions(environment) {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are not installed. Run: poetry -C apps/server install");
    process.exit(1);
  }
  return {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, DATABASE_URL, DJANGO_SETTINGS_MODULE: "dev.settings", ...environment },
  };
}

/**
 * Run the server's Python with `args`, and exit this process if it fails.
 * @param {string[]} args
 * @param {Record<string, string>} environment
 */
export function runPython(args, environment = {}) {
  const { status } = spawnSync(PYTHON_PATH, args, getSpawnOptions(environment));
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Start uvicorn with the extra `args`.
 * @param {string[]} args
 * @param {Record<string, string>} environment
 */
export function startServer(args, environment) {
  const uvicornArgs = [
    "-m",
    "uvicorn",
    "config.asgi:application",
    "--log-level",
    "warning",
    ...args,
  ];
  return spawn(PYTHON_PATH, uvicornArgs, getSpawnOptions(environment));
}
