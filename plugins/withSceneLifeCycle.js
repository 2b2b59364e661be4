const { withAppDelegate, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
      },
    ],
  },
};

const PROVIDER_PROTOCOL = 'ExpoReactNativeFactoryProvider';
const CLASS_DECLARATION = 'class AppDelegate: ExpoAppDelegate';
const WINDOW_SETUP_PATTERN = /#if os\(iOS\).*\n\s*window = UIWindow\([^#]*#endif\n\n/;

function addSceneManifest(config) {
  return { ...config, modResults: { ...config.modResults, UIApplicationSceneManifest: SCENE_MANIFEST } };
}

// The scene delegate creates the window, and starts React Native with the app delegate's factory.
function removeWindowSetup(config) {
  const source = config.modResults.contents;
  if (source.includes(PROVIDER_PROTOCOL)) return config;
  if (!source.includes(CLASS_DECLARATION) || !WINDOW_SETUP_PATTERN.test(source)) {
    throw new Error('AppDelegate.swift does not match the Expo SDK 57 template');
  }

  const contents = source
    .replace(CLASS_DECLARATION, `${CLASS_DECLARATION}, ${PROVIDER_PROTOCOL}`)
    .replace(WINDOW_SETUP_PATTERN, '');
  return { ...config, modResults: { ...config.modResults, contents } };
}

/**
 * Adopts UIKit's scene life cycle through Expo's scene delegate. Without it, an app built with Xcode 27 crashes
 * at launch. Delete this plugin with Expo SDK 58, whose template adopts it.
 */
module.exports = function withSceneLifeCycle(config) {
  return withPlugins(config, [
    [withInfoPlist, addSceneManifest],
    [withAppDelegate, removeWindowSetup],
  ]);
};
