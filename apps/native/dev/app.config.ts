import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import productionConfig from "../app.config";

// Route types are generated from the parent project, which holds the routes.
const config: ExpoConfig = {
  ...productionConfig,
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};

export default config;
