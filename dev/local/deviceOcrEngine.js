import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { Unavailable } from '../../context/interfaces/OcrEngine';
import { getToday } from '../../domain/dates';
import { isMonthFirstLocale } from '../../domain/input/parseDate';
import { resolveLocale } from '../../domain/locale';
import { extractSuggestions } from '../../domain/receipt/extractSuggestions';
import { runAbortable } from '../../domain/runAbortable';

// expo-mlkit-ocr throws on import where its native module is missing, as in Expo Go. Metro
// reports that as a fatal error that no try block can catch, so the check comes first.
function loadRecognizer() {
  if (!requireOptionalNativeModule('ExpoMlkitOcr')) {
    throw new Unavailable('Native module "ExpoMlkitOcr" is not part of this build');
  }
  const recognizer = require('expo-mlkit-ocr');
  if (!recognizer.isSupported()) {
    throw new Unavailable('Native module "ExpoMlkitOcr" does not support this OS version');
  }
  return recognizer;
}

// ML Kit and Vision both arrive in pixels from the top left. On Android a line that ML Kit
// could not locate has an empty boundingBox.
const listLineBoxes = (blocks) =>
  blocks
    .flatMap((block) => block.lines)
    .filter((line) => line.boundingBox.height > 0)
    .map((line) => ({ text: line.text, ...line.boundingBox }));

/** Recognises text with ML Kit's bundled model on Android and with Vision on iOS. */
export function createDeviceOcrEngine() {
  async function recognize(imageUri, { signal, onProgress } = {}) {
    const recognizer = loadRecognizer();
    const { blocks } = await runAbortable(() => recognizer.recognizeText(imageUri), signal);
    onProgress?.(1);
    return extractSuggestions([listLineBoxes(blocks)], {
      today: getToday(),
      prefersMonthFirst: isMonthFirstLocale(resolveLocale('system', getLocales()).deviceLocale),
    });
  }
  return { recognize };
}
