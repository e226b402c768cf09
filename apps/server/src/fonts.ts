import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Roboto covers Slovak and Cyrillic, which the standard PDF fonts do not. */
export const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  medium: require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
  emoji: require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};

export type FontName = keyof typeof FONT_PATHS;

interface FontRun<TextFont> {
  text: string;
  font: TextFont | 'emoji';
}

/**
 * U+FE0F makes the symbol before it an emoji, U+20E3 draws a key around it, and U+200D joins two emoji into one.
 * Without U+FE0F, ©, ® and ™ are text.
 */
const EMOJI_RUN_PATTERN =
  /((?:\p{Emoji}\uFE0F\u20E3?|(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u200D)+)/u;

/** Splits `text` into runs of `textFont` and of the emoji font, because neither pdfkit nor fontkit has a fallback. */
export function splitIntoFontRuns<TextFont extends FontName>(text: string, textFont: TextFont): FontRun<TextFont>[] {
  // `split` returns the captured emoji at the odd indexes.
  return text
    .split(EMOJI_RUN_PATTERN)
    .map((runText, index) => ({ text: runText, font: index % 2 === 1 ? 'emoji' : textFont }));
}
