const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/**
 * Points an attribute of Android's `<application>` at the XML resource `name`. `bySourceSet` holds
 * its text for `main`, and for any build type that differs.
 */
exports.withApplicationXml = (config, attribute, name, bySourceSet) => {
  const withFiles = withDangerousMod(config, [
    "android",
    (mod) => {
      for (const [sourceSet, xml] of Object.entries(bySourceSet)) {
        const folder = join(mod.modRequest.platformProjectRoot, "app/src", sourceSet, "res/xml");
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, `${name}.xml`), `${xml}\n`);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  });
};
