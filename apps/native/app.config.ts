// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import "tsx/cjs";
import { createAppConfig } from "./app-config/create-app-config";
import { withRequiredApiUrl } from "./app-config/with-required-api-url";

const { APP_URL, SENTRY_ORG: organization, SENTRY_PROJECT: project } = process.env;

const config = createAppConfig({
  name: "Takeboard",
  applicationId: "app.takeboard",
  linkHost: APP_URL ? new URL(APP_URL).hostname : undefined,
  // The plugin uploads source maps in a release build, which fails without a Sentry project.
  extraPlugins: organization ? [["@sentry/react-native/expo", { organization, project }]] : [],
});

export default withRequiredApiUrl(config);
