// Export the web client and its service worker to dist/. The argument "dev" builds the dev entry.
import path from "node:path";

import { generateSW } from "workbox-build";

import { APP_DIRECTORY, copyPublicFilesToDevProject, runExpo } from "./expo.mjs";

const projectDirectory = path.join(APP_DIRECTORY, process.argv[2] ?? ".");
const outputDirectory = path.join(projectDirectory, "dist");

if (process.argv[2] === "dev") copyPublicFilesToDevProject();
runExpo(["export", "--platform", "web", projectDirectory]);

const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ["**/*.{html,js,css,json,ttf,jpg,png,ico}"],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: path.join(outputDirectory, "service-worker.js"),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  navigateFallback: "/index.html",
  // The server adds noindex and no-referrer to the pages whose address holds a token.
  navigateFallbackDenylist: [/^\/(api|dev|share|invite)\//, /^\/health$/],
});
if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(" ")}`);
