// Export the web client and its service worker to dist/. The argument "dev" builds the dev entry.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { generateSW } from "workbox-build";

import { APP_DIRECTORY, copyPublicFilesToDevProject, runExpo } from "./expo.mjs";

// Only content-hashed files, whose compressed copies cannot go stale.
const COMPRESSED_FILE_PATTERN = /[.-][0-9a-f]{32}\.(js|css|ttf)$/;
// The default quality, 11, is many times slower.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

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
  navigateFallbackDenylist: [/^\/(api|dev|share|invite|\.well-known)\//, /^\/health$/],
});
if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(" ")}`);

// The server sends the copy that a request accepts.
for (const fileName of readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })) {
  if (!COMPRESSED_FILE_PATTERN.test(fileName)) continue;
  const filePath = path.join(outputDirectory, fileName);
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  writeFileSync(`${filePath}.gz`, gzipSync(content));
}
