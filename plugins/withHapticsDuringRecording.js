const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/**
 * iOS suppresses every vibration while an app records unless the audio session allows it, and
 * expo-audio has no option for that. Attention alerts and connection warnings occur only while
 * the microphone is open, so the app delegate sets the option at launch.
 */
function allowHapticsDuringRecording(appDelegateSource) {
  const sourceWithImport = CodeGenerator.mergeContents({
    tag: "haptics-during-recording-import",
    src: appDelegateSource,
    newSrc: "import AVFAudio",
    anchor: /^import React$/,
    offset: 0,
    comment: "//",
  }).contents;

  return CodeGenerator.mergeContents({
    tag: "haptics-during-recording-option",
    src: sourceWithImport,
    newSrc:
      "    try? AVAudioSession.sharedInstance().setAllowHapticsAndSystemSoundsDuringRecording(true)",
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: "//",
  }).contents;
}

module.exports = function withHapticsDuringRecording(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    modResults.contents = allowHapticsDuringRecording(modResults.contents);
    return appDelegateConfig;
  });
};
