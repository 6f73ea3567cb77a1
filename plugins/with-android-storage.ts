import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const GRADLE_PROPERTIES = {
  // The default backend deletes a database that it fails to open. The Room backend rejects instead.
  AsyncStorage_useNextStorage: "true",
  // AsyncStorage knows no KSP release for Kotlin 2. Its Room 2.6 needs a KSP 1 release.
  AsyncStorage_next_kspVersion: "2.1.20-1.0.32",
  // Only the default backend has a size limit: 6 MB, or about four months of answers.
  AsyncStorage_db_size_in_MB: "128",
};

const withAndroidStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES))
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        name,
        value,
      );
    return gradleConfig;
  });

export default withAndroidStorage;
