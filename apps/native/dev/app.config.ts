import "tsx/cjs";
import { createAppConfig } from "../app-config/create-app-config";

export default createAppConfig({
  name: "Takeboard Dev",
  applicationId: "app.takeboard.dev",
  isDevelopmentClient: true,
});
