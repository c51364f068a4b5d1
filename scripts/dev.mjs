// Prepare the database, then run the server and Expo until either exits.
import { spawn } from "node:child_process";

import { APP_DIRECTORY, copyPublicFilesToDevProject, EXPO_CLI_PATH } from "./expo.mjs";
import { runPython, startServer } from "./server.mjs";

const apiPort = process.env.API_PORT ?? "8000";
const expoPort = process.env.EXPO_PORT ?? "8081";

runPython(["-m", "dev.check_database"]);
runPython(["manage.py", "migrate", "--verbosity", "0"]);
runPython(["manage.py", "load_places"]);
runPython(["manage.py", "seed_demo"]);

// Listen on every interface, so that a phone on the same network reaches the server.
const server = startServer(
  ["--host", "0.0.0.0", "--port", apiPort, "--reload", "--timeout-graceful-shutdown", "1"],
  {
    APP_URL: process.env.APP_URL ?? `http://localhost:${expoPort}`,
  },
);
copyPublicFilesToDevProject();
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, "start", "--dev-client", "--port", expoPort, "dev"],
  {
    cwd: APP_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort },
  },
);

function stopProcesses() {
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
  });
}
process.on("SIGINT", stopProcesses);
process.on("SIGTERM", stopProcesses);
