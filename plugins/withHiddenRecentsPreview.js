const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Before Android 13 (API 33) the only switch is FLAG_SECURE, which also blocks screenshots.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Hides the app's preview in Android's app switcher, which is captured before JavaScript can cover it. */
module.exports = function withHiddenRecentsPreview(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'hidden-recents-preview',
      comment: '//',
    });
    return { ...activityConfig, modResults: { ...activityConfig.modResults, contents } };
  });
};
