import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const APPLY_STATEMENT = 'apply from: "../../plugins/release-signing/release-signing.gradle"';
const DEBUG_KEY_IN_RELEASE = /(\brelease \{)(?:\s*\/\/.*)*\s*signingConfig signingConfigs\.debug/;

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(APPLY_STATEMENT)) return modConfig;
    if (!DEBUG_KEY_IN_RELEASE.test(contents)) {
      throw new Error('android/app/build.gradle has no release signingConfig to replace');
    }
    modConfig.modResults.contents = `${contents.replace(DEBUG_KEY_IN_RELEASE, '$1')}\n${APPLY_STATEMENT}\n`;
    return modConfig;
  });

export default withReleaseSigning;
