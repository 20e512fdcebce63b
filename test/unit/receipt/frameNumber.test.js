import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';
import { findStampedFrameNumbers } from '../../../domain/receipt/stampedFrameNumber';
import { extractField, EXTRACTION_OPTIONS, getTopValues } from '../../support/extractFromText';
import { layOutText } from '../../support/layOutText';

const extractFrameNumber = (text) => extractField('frameNumber', text)[0]?.value;

describe('on an invoice', () => {
  test.each([
    'Rahmennummer: WTU123C4567K',
    'Rahmen-Nr.      WTU123C4567K      1.299,00',
    'Rahmennr.:WTU123C4567K, Farbe blau',
    'Rahmen-N® WTU123C4567K',
    'Frame no. WTU 123 C 4567 K',
    'Frame # wtu123c4567k Size 56',
    'Trekkingrad (Rahmen: WTU123C4567K) 1 Stk',
    'Rahmennummer WTU123C4567K 1 1.299,00',
    'Rahmennummer WTU123C4567K AKKU-NR. 55512345',
    'Rahmen-/Seriennummer: WTU123C4567K',
    'Akku-Nr.         Rahmennummer\nAB1234567890     WTU123C4567K',
    'Gravel bike\nSerial number: WTU123C4567K\nBattery serial: AB1234567890',
    'E-Bike Tour mit Mittelmotor und Akku 625 Wh\nSeriennummer: WTU123C4567K',
  ])('reads %j', (text) => {
    expect(extractFrameNumber(text)).toBe('WTU123C4567K');
  });

  test.each([
    ['an IBAN below an empty label', 'Rahmennummer:\nDE02 1203 0000 0000 2020 51'],
    ['a tax id', 'Fahrrad Özdemir\nUSt-IdNr. DE123456789'],
    ['a till signature', 'Fahrrad Özdemir\nTSE-Signatur\nSeriennummer: 4A7F19C2B8'],
    ['a till serial number', 'Fahrrad Özdemir\nSeriennr. Kasse: 4A7F19C2B8'],
    ['an article number', 'Trekkingrad Art.-Nr. 60207367'],
    ['a battery number', 'E-Bike Tour\nAkku Seriennummer: AB1234567890'],
    [
      'the serial number of an accessory',
      'Fenwick Cycles\nGPS computer      199.00\nS/N: AB1234567890',
    ],
    ['a frame size', 'Rahmen 56 cm, Frame 2024'],
    ['the article number of an image frame', 'PHOTO FRAME 9555023304662'],
    ['a serial number where no bicycle is sold', 'Monitor 27"\nSerial no. AB1234567890'],
  ])('ignores %s', (_title, text) => {
    expect(extractFrameNumber(text)).toBeUndefined();
  });

  test('reads a recognised O between digits as zero', () => {
    const boxes = layOutText('Rahmennummer WTU1O3C4567K').map((box) => ({
      ...box,
      confidence: 0.8,
    }));
    expect(getTopValues(extractSuggestions([boxes], EXTRACTION_OPTIONS)).frameNumber).toBe(
      'WTU103C4567K',
    );
  });

  test('reads a dollar sign within a number as S', () => {
    expect(extractFrameNumber('Rahmennummer C57$13778 $12.00')).toBe('C57S13778');
  });

  test('keeps the O of a text layer', () => {
    expect(extractFrameNumber('Rahmennummer WTU1O3C4567K')).toBe('WTU1O3C4567K');
  });
});

describe('on the frame', () => {
  test.each([
    ['a bare stamp', 'WTU123C4567K'],
    ['a stamp in groups', 'wtu 123c 4567k'],
    [
      'a sticker with standards and a barcode',
      'ISO 4210-2\nEN15194\n4012345678901\n*WTU123C4567K*\nMAX 120 KG',
    ],
    ['a labelled number beside a model code', 'TR2024XL500\nS/N: WTU123C4567K'],
  ])('reads %s', (_title, text) => {
    expect(findStampedFrameNumbers(text)[0].value).toBe('WTU123C4567K');
  });

  test('finds nothing in words and ratings', () => {
    expect(findStampedFrameNumbers('Made in Taiwan\nALU 6061\n250W 25 km/h')).toEqual([]);
  });
});
