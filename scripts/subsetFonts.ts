// Writes assets/fonts. The complete fonts would be half of what a browser may download for the first screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import ioniconsGlyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'utils'];
const STRING_LITERAL = /(?<=['"])[a-z-]+(?=['"])/g;

const ICON_FONT = '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
const TEXT_FONTS = [
  '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
  '@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf',
  '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf',
];
// Latin letters, punctuation and symbols. The system's fonts draw the other scripts.
const TEXT_CODE_POINTS = [...range(0x20, 0x370), ...range(0x1e00, 0x3000)];
const SUBSET_OPTIONS = {
  // The OpenType features that are on by default.
  keepFeatures: ['calt', 'ccmp', 'clig', 'kern', 'liga', 'locl', 'mark', 'mkmk'],
  // The copyright notice, the licence and its address.
  preserveNameIds: [0, 13, 14],
};

function listStringLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => /\.tsx?$/.test(relativePath))
    .flatMap(
      (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8').match(STRING_LITERAL) ?? [],
    );
}

async function writeSubset(fontModule: string, codePoints: number[]): Promise<void> {
  const font = readFileSync(require.resolve(fontModule));
  const text = String.fromCodePoint(...codePoints);
  const fontName = path.parse(fontModule).name;
  const deviceFont = await subsetFont(font, text, SUBSET_OPTIONS);
  const browserFont = await subsetFont(font, text, { ...SUBSET_OPTIONS, targetFormat: 'woff2' });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${fontName}.ttf`), deviceFont);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'woff2', `${fontName}.woff2`), browserFont);
}

async function main(): Promise<void> {
  const literals = new Set(SOURCE_DIRECTORIES.flatMap(listStringLiterals));
  const glyphMap = pickBy(ioniconsGlyphMap, (_, name) => literals.has(name));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'Ionicons.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
  await writeSubset(ICON_FONT, Object.values(glyphMap));
  for (const fontModule of TEXT_FONTS) await writeSubset(fontModule, TEXT_CODE_POINTS);
}

void main();
