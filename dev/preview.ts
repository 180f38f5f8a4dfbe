import { loadAsync } from 'expo-font';

import manropeBold from '../assets/fonts/Manrope-Bold.ttf';
import manropeExtraBold from '../assets/fonts/Manrope-ExtraBold.ttf';
import manropeMedium from '../assets/fonts/Manrope-Medium.ttf';
import { registerApp } from '../src/app/registerApp';
import { fonts } from '../src/theme/typography';
import { createBrowserServices } from './browser/createBrowserServices';
import { DEVELOPMENT_SERVER_URL } from './serverUrl';

// A phone draws neither a focus ring nor a scroll bar gutter.
const phoneStyles = new CSSStyleSheet();
phoneStyles.replaceSync('input, textarea { outline: none } * { scrollbar-width: none }');
// A phone's multiline input grows with its text.
phoneStyles.insertRule('textarea { field-sizing: content }');
document.adoptedStyleSheets.push(phoneStyles);

/** End-to-end tests pass the address of their own server as `?server=`. */
const serverUrl = new URLSearchParams(location.search).get('server') ?? DEVELOPMENT_SERVER_URL;

void loadAsync({
  [fonts.medium]: manropeMedium,
  [fonts.bold]: manropeBold,
  [fonts.extraBold]: manropeExtraBold,
}).finally(() => registerApp({ serverUrl }, createBrowserServices()));
