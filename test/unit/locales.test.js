import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { de } from '../../locales/de';
import { en } from '../../locales/en';
import { ROOT_DIRECTORY } from '../../scripts/support/directories';
import { flattenMessages } from '../support/flattenMessages';

const SOURCE_DIRECTORIES = [
  'components',
  'context',
  'device',
  'domain',
  'screens',
  'services',
  'storage',
];
const MESSAGE_KEY_PATTERN = new RegExp(`'((?:${Object.keys(en).join('|')})(?:\\.\\w+)+)'`, 'g');

const englishMessages = flattenMessages(en);
const germanMessages = flattenMessages(de);

const listPlaceholders = (message) =>
  [...new Set(message.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

function listLiteralKeys() {
  return SOURCE_DIRECTORIES.map((directory) => path.join(ROOT_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => filePath.endsWith('.js'))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(MESSAGE_KEY_PATTERN)])
    .map(([, key]) => key);
}

test('English and German have the same keys', () => {
  expect(Object.keys(germanMessages).sort()).toEqual(Object.keys(englishMessages).sort());
});

test('each translation has the placeholders of its English message', () => {
  const mismatchedKeys = Object.keys(englishMessages).filter(
    (key) =>
      String(listPlaceholders(englishMessages[key])) !==
      String(listPlaceholders(germanMessages[key])),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('each key that the source names exists', () => {
  const definedKeys = Object.keys(englishMessages);
  const isDefined = (key) =>
    definedKeys.some((definedKey) => `${definedKey}.`.replace('_', '.').startsWith(`${key}.`));

  expect(listLiteralKeys().filter((key) => !isDefined(key))).toEqual([]);
});

test('German uses only the informal form of address', () => {
  const formalAddress = /[\wäöüß,] (Sie|Ihnen|Ihre?[mnrs]?)\b/;

  expect(Object.values(germanMessages).filter((message) => formalAddress.test(message))).toEqual(
    [],
  );
});
