import { Assets } from './interfaces/Assets';
import { Entitlements } from './interfaces/Entitlements';
import { Files } from './interfaces/Files';
import { Images } from './interfaces/Images';
import { KeyValueStore } from './interfaces/KeyValueStore';
import { Location } from './interfaces/Location';
import { OcrEngine } from './interfaces/OcrEngine';
import { Pickers } from './interfaces/Pickers';
import { Printer } from './interfaces/Printer';
import { ReminderNotifier } from './interfaces/ReminderNotifier';
import { Sharing } from './interfaces/Sharing';
import { System } from './interfaces/System';

// A platform also has `WebPage`, a component, and `cloudOcr`, an OcrEngine or null.
const INTERFACES_BY_KEY = {
  assets: Assets,
  deviceOcr: OcrEngine,
  entitlements: Entitlements,
  files: Files,
  images: Images,
  keyValueStore: KeyValueStore,
  location: Location,
  notifier: ReminderNotifier,
  pickers: Pickers,
  printer: Printer,
  sharing: Sharing,
  system: System,
};

/** Throws if `platform` lacks a method, so that a wiring mistake shows at launch. */
export function assertPlatform(platform) {
  for (const [key, methodNames] of Object.entries(INTERFACES_BY_KEY)) {
    const missingName = methodNames.find((name) => typeof platform[key]?.[name] !== 'function');
    if (missingName) throw new TypeError(`platform.${key}.${missingName} is not a function`);
  }
}
