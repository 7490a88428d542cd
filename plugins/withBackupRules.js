// The logbook and settings follow the driver to a new phone. Videos stay out of cloud backups:
// they would fill iCloud, and Android backs up nothing of an app that has over 25 MB.
const { withAppDelegate } = require("expo/config-plugins");
const { withApplicationXml } = require("./androidXml.js");

// Its key never leaves the phone, so a copy could not be read.
const NO_KEYCHAIN = '<exclude domain="sharedpref" path="SecureStore.xml"/>';
const NO_VIDEOS = '<exclude domain="file" path="files/"/>';

const FROM_ANDROID_12 = `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${NO_KEYCHAIN}${NO_VIDEOS}</cloud-backup>
  <device-transfer>${NO_KEYCHAIN}</device-transfer>
</data-extraction-rules>`;
const BEFORE_ANDROID_12 = `<full-backup-content>${NO_KEYCHAIN}${NO_VIDEOS}</full-backup-content>`;

const END_OF_LAUNCH = "    return super.application(application, didFinishLaunchingWithOptions";
const EXCLUDE_VIDEOS = `    var storedFiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("files", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storedFiles, withIntermediateDirectories: true)
    try? storedFiles.setResourceValues(notBackedUp)

`;

const withoutVideosInICloud = (config) =>
  withAppDelegate(config, (mod) => {
    const contents = mod.modResults.contents.replace(EXCLUDE_VIDEOS, "");
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error("withBackupRules cannot find the end of the launch in AppDelegate.swift");
    }
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, EXCLUDE_VIDEOS + END_OF_LAUNCH);
    return mod;
  });

module.exports = (config) => {
  const withRules = withApplicationXml(config, "android:dataExtractionRules", "extraction_rules", {
    main: FROM_ANDROID_12,
  });
  const withOldRules = withApplicationXml(withRules, "android:fullBackupContent", "backup_rules", {
    main: BEFORE_ANDROID_12,
  });
  return withoutVideosInICloud(withOldRules);
};
