import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const DATABASE_SIZE_MB = 128;

/** AsyncStorage's Android database is otherwise capped at 6 MB, about four months of answers. */
const withStorageCapacity: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withStorageCapacity;
