// Two protections that Expo's config has no switch for: no plain http on Android, and no iCloud
// backup of the documents folder, which holds the database and the photos.
const { AndroidConfig, withAndroidManifest, withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const NO_BACKUP = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

function excludeDocumentsFromBackup(swift) {
  if (swift.includes(NO_BACKUP)) return swift;
  if (!LAUNCH.test(swift)) {
    throw new Error("AppDelegate.swift has changed shape: update plugins/keep-data-private.js.");
  }
  return swift.replace(LAUNCH, (launch) => launch + NO_BACKUP);
}

module.exports = function keepDataPrivate(config) {
  // The template's debug manifest overrides this, so that Metro can still be reached.
  const android = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "false";
    return mod;
  });
  return withAppDelegate(android, (mod) => {
    mod.modResults.contents = excludeDocumentsFromBackup(mod.modResults.contents);
    return mod;
  });
};
