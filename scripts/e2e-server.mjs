// Serve the exported dev entry and the API from one origin, on a scratch database.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { DATABASE_URL, ROOT_DIRECTORY, runPython, startServer } from "./server.mjs";

const port = process.argv[2];
const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += "_e2e";
const mediaDirectory = mkdtempSync(path.join(tmpdir(), "takeboard-e2e-"));
const environment = {
  DATABASE_URL: databaseUrl.href,
  APP_URL: `http://localhost:${port}`,
  MEDIA_ROOT: mediaDirectory,
  WEB_ROOT: path.join(ROOT_DIRECTORY, "apps/native/dev/dist"),
};

runPython(["-m", "dev.recreate_database", databaseUrl.pathname.slice(1)]);
runPython(["manage.py", "migrate", "--verbosity", "0"], environment);
runPython(["manage.py", "load_places"], environment);
runPython(["manage.py", "seed_demo"], environment);

const server = startServer(["--port", port, "--timeout-graceful-shutdown", "1"], environment);
server.on("exit", () => rmSync(mediaDirectory, { recursive: true }));
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill());
