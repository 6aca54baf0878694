import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** With the template's 512 MB of Metaspace, `lintVitalAnalyzeRelease` can run out of memory. */
const JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=1536m';

const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'org.gradle.jvmargs',
      JVM_ARGUMENTS,
    );
    return modConfig;
  });

export default withGradleMemory;
