const { readFile } = require('node:fs/promises');

const { withAppDelegate } = require('expo/config-plugins');

const EXTENSION_PATH = require.resolve('./StartJavaScriptWithoutScene.swift');
const ANCHOR = '    reactNativeFactory = factory\n';

// In a debug build the development client chooses the bundle, so it must start React Native itself.
const CALL = `#if !DEBUG
    startJavaScriptWithoutScene()
#endif
`;

/**
 * Lets the background sync run after iOS has ended the app's process.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosBackgroundStart(config) {
  return withAppDelegate(config, async (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CALL)) {
      return modConfig;
    }
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift must contain the line "${ANCHOR.trim()}", found none`);
    }
    const extension = await readFile(EXTENSION_PATH, 'utf8');
    modConfig.modResults.contents = `${contents.replace(ANCHOR, ANCHOR + CALL)}\n${extension}`;
    return modConfig;
  });
};
