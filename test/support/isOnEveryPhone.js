import { createRequire } from 'node:module';

const EMOJI = createRequire(import.meta.url)('unicode-emoji-json');
const ANDROID_10_EMOJI_VERSION = 12;

/** Whether Android 10 and iOS 15 have an emoji. */
export default (emoji) => EMOJI[emoji]?.emoji_version <= ANDROID_10_EMOJI_VERSION;
