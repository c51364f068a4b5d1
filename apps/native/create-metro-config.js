const path = require("node:path");

const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withUniwindConfig } = require("uniwind/metro");

// The carousel's web build was compiled by an older Worklets plugin, whose closures Reanimated 4.7
// cannot read: the open page stays aria-hidden. Every platform uses the package's source instead.
function addConditions(context, moduleName) {
  if (moduleName !== "react-native-reanimated-carousel") return context;
  return { ...context, unstable_conditionNames: ["react-native"] };
}

/** Create the Metro configuration for `projectRoot`: this directory, or `dev/`. */
exports.createMetroConfig = (projectRoot) => {
  const config = getSentryExpoConfig(projectRoot, {
    includeWebReplay: false,
    includeWebFeedback: false,
  });
  const resolveWithSentry = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    resolveWithSentry(addConditions(context, moduleName), moduleName, platform);
  // A module is evaluated at its first use, so a page skips the unused parts of each library.
  config.transformer.getTransformOptions = async (entryPaths, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
  });
  return withUniwindConfig(config, {
    // Uniwind resolves both paths against the working directory.
    cssEntryFile: path.relative(process.cwd(), path.join(__dirname, "src/global.css")),
    dtsFile: path.relative(process.cwd(), path.join(__dirname, "uniwind-types.d.ts")),
  });
};
