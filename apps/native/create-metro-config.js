const path = require("node:path");

const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withUniwindConfig } = require("uniwind/metro");

/** Create the Metro configuration for `projectRoot`: this directory, or `dev/`. */
exports.createMetroConfig = (projectRoot) =>
  withUniwindConfig(getSentryExpoConfig(projectRoot, { includeWebReplay: false }), {
    // Uniwind resolves both paths against the working directory.
    cssEntryFile: path.relative(process.cwd(), path.join(__dirname, "src/global.css")),
    dtsFile: path.relative(process.cwd(), path.join(__dirname, "uniwind-types.d.ts")),
  });
