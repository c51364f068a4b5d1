import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const LOCAL_FILE_PATTERN = /^(\.env|\.expo|android|dist|ios|node_modules)$/;

/** Runs `expo prebuild` on `projectPath` in a temporary copy of the app, and reads its output. */
export async function prebuildProject(projectPath, environment = {}) {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), "takeboard-prebuild-"));
  const directory = path.join(copyDirectory, projectPath);
  cpSync(path.join(ROOT_DIRECTORY, "apps/native"), path.join(copyDirectory, "apps/native"), {
    recursive: true,
    filter: (source) => !LOCAL_FILE_PATTERN.test(path.basename(source)),
  });
  for (const name of ["node_modules", "package.json"])
    symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(copyDirectory, name));

  async function runScript(scriptPath, args) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [path.join(ROOT_DIRECTORY, "node_modules", scriptPath), ...args],
      { cwd: directory, env: { PATH: process.env.PATH, EXPO_OFFLINE: "1", ...environment } },
    );
    return stdout;
  }

  async function runAutolinking(command, platform) {
    const args = [command, "--platform", platform, "--json"];
    return JSON.parse(await runScript("expo/bin/autolinking", args));
  }

  const getPath = (filePath) => path.join(directory, filePath);
  const readText = (filePath) => readFileSync(getPath(filePath), "utf8");
  const remove = () => rmSync(copyDirectory, { recursive: true });
  try {
    await runScript("expo/bin/cli", ["prebuild", "--no-install"]);
  } catch (error) {
    remove();
    throw error;
  }
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getPath("android/app/src/main/AndroidManifest.xml"),
  );

  return {
    manifest,
    getPath,
    readText,
    readPlist: (filePath) => plist.parse(readText(filePath)),
    /** Returns the names of the Expo and React Native modules that a build would link. */
    async getLinkedPackages(platform) {
      const { modules } = await runAutolinking("resolve", platform === "ios" ? "apple" : platform);
      const { dependencies } = await runAutolinking("react-native-config", platform);
      return [
        ...modules.map(({ packageName }) => packageName),
        ...Object.keys(dependencies),
      ].sort();
    },
    remove,
  };
}
