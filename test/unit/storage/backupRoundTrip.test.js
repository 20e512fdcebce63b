import fc from 'fast-check';
import { RECORD_TYPES } from '../../../domain/recordTypes';
import { createBackupScanner } from '../../../storage/backup/backupScanner';
import { BACKUP_TYPES } from '../../../storage/backup/backupSchema';
import { importBackup } from '../../../storage/backup/importBackup';
import { BACKUP_LINKS } from '../../../storage/backup/recordLinks';
import { CHUNK_BYTES } from '../../../storage/backup/streamBackupFile';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../../support/completeGarage';
import { createTestStore } from '../../support/createTestStore';
import {
  createFilledApp,
  exportApp,
  exportText,
  inspectContent,
  readDirectory,
  restartApp,
  restoreIntoNewApp,
  SETTINGS,
} from '../../support/storeSteps';

// Several chunks long, and rich in "/" and "+" as base64.
const buildLargeContent = (path) =>
  Buffer.alloc(CHUNK_BYTES + 1, `\xff\xff\xfe\xfb\xef${path}`, 'latin1');

const anyText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: fc.constantFrom('"', '\\', '{', ']', ':', 'u', '\n', '\ufffd'), minLength: 1 }),
  fc.constantFrom('base64', 'files', '"base64":"'),
);

const anyGarage = fc
  .array(fc.record({ text: anyText, cost: fc.integer({ min: -1e6, max: 1e6 }) }), { maxLength: 4 })
  .map((variants) => {
    const buildRecords = (type, { text, cost }, index) => {
      const varyField = (key, value) => {
        if (key === 'fileUri') return value.replace('/0', `/${index}`);
        if (key === 'id' || key.endsWith('Id')) return `${value}-${index}-${text}`;
        if (key === 'photoIds') return value.map((id) => varyField('id', id));
        if (key === 'fields') return { [text]: text };
        if (key === 'cost') return cost / 100;
        return ['name', 'title', 'caption', 'ocrText', 'text', 'place'].includes(key)
          ? text
          : value;
      };
      return JSON.parse(JSON.stringify(COMPLETE_GARAGE[type]), varyField);
    };
    return Object.fromEntries(
      Object.keys(COMPLETE_GARAGE).map((type) => [
        type,
        variants.flatMap((variant, index) => buildRecords(type, variant, index)),
      ]),
    );
  });

test('any generated garage comes back with every record and byte', async () => {
  const roundTrip = async (garage, getContent) => {
    const app = await createTestStore();
    await saveGarage(app, garage, getContent);
    const restoredApp = await restartApp(await restoreIntoNewApp(await exportText(app)));
    expect(await readGarage(restoredApp)).toEqual(await readGarage(app));
  };
  await fc.assert(fc.asyncProperty(anyGarage, fc.func(fc.uint8Array()), roundTrip), {
    numRuns: 40,
  });
});

test('the scanner agrees with JSON.parse wherever the chunks are cut', () => {
  const scanInChunks = (text, chunkLength, indentation) => {
    const entry = { base64: text, name: 'base64', id: text };
    const value = {
      notes: [entry, { files: [entry] }],
      label: 'files',
      files: [entry],
      tail: [entry],
    };
    const json = JSON.stringify(value, null, indentation);
    const scanner = createBackupScanner();
    let content = '';
    for (let index = 0; index < json.length; index += chunkLength) {
      for (const part of scanner.scanChunk(json.slice(index, index + chunkLength))) {
        content += JSON.parse(`"${part.text}"`);
      }
    }
    const files = [{ ...entry, base64: { contentIndex: 0 } }];
    expect([JSON.parse(scanner.finishOutline()), content]).toEqual([{ ...value, files }, text]);
  };
  fc.assert(fc.property(anyText, fc.integer({ min: 1, max: 40 }), fc.nat(2), scanInChunks));
});

test('multi-byte text survives the chunk boundaries', async () => {
  const app = await createFilledApp();
  const ocrText = 'ü€🚲'.repeat(CHUNK_BYTES / 2);
  await saveGarage(app, { scannedTexts: [{ ...COMPLETE_GARAGE.scannedTexts[0], ocrText }] });
  const { store } = await restoreIntoNewApp(await exportText(app));
  expect((await store.getAll('scannedTexts'))[0].ocrText === ocrText).toBe(true);
});

test('case 8: a restore reads and writes large files one chunk at a time', async () => {
  const text = await exportText(await createFilledApp(() => Buffer.alloc(2_000_000)));
  const app = await createTestStore();
  const readBytes = jest.spyOn(app.files, 'readBytes');
  const backup = await inspectContent(app, text);
  const writeFile = jest.spyOn(app.disk, 'writeFile');
  await importBackup(app, backup, 'replace');
  const byteCounts = [
    ...readBytes.mock.calls.map(([, , byteCount]) => byteCount),
    ...writeFile.mock.calls.map(([, bytes]) => bytes.length),
  ];
  expect(Math.max(...byteCounts)).toBe(CHUNK_BYTES);
});

describe('export', () => {
  test('writes the documented format', async () => {
    const { photos, documents } = COMPLETE_GARAGE;
    const backup = JSON.parse(await exportText(await createFilledApp(() => 'abcd')));
    expect(backup).toMatchObject({
      format: 'bike-dossier-backup',
      version: 1,
      settings: SETTINGS,
      documents: [{ ocrText: 'Summe\n49,90 €' }],
      files: [
        { id: 'side', name: photos[0].fileUri, size: 4, base64: 'YWJjZA==' },
        { id: 'trail', name: photos[1].fileUri },
        { id: 'invoice', name: documents[0].fileUri },
        { id: 'invoice-2', name: documents[0].extraPages[0].fileUri },
      ],
    });
  });

  test('counts lost attachments and still writes a backup that imports', async () => {
    const app = await createFilledApp();
    await app.files.remove(COMPLETE_GARAGE.photos[0].fileUri);
    await app.files.remove(COMPLETE_GARAGE.documents[0].fileUri);
    expect((await exportApp(app)).missingFileCount).toBe(2);
    expect(await readGarage(await restoreIntoNewApp(await exportText(app)))).toMatchObject({
      bikes: [{ coverPhotoId: null }, {}],
      photos: [{ id: 'trail' }],
      documents: [{ id: 'invoice', extraPages: [] }],
      incidents: [{ photoIds: [] }],
    });
  });

  test('says before starting that space is short', async () => {
    const app = await createFilledApp(buildLargeContent);
    app.disk.freeBytes = 4 * CHUNK_BYTES;
    await expect(exportApp(app)).rejects.toMatchObject({
      messageKey: 'backup.problems.notEnoughSpace',
    });
  });
});

describe('cancelling', () => {
  function abortOnFirstProgress() {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: () => controller.abort() };
  }

  test('an export leaves no partial file', async () => {
    const app = await createFilledApp(buildLargeContent);
    await expect(exportApp(app, abortOnFirstProgress())).rejects.toThrow('aborted');
    expect(readDirectory(app, app.disk.cachePath)).toEqual({});
  });

  test('an import changes nothing', async () => {
    const app = await createFilledApp(buildLargeContent);
    const backup = await inspectContent(app, await exportText(app));
    const storedFiles = readDirectory(app);
    await expect(importBackup(app, backup, 'replace', abortOnFirstProgress())).rejects.toThrow(
      'aborted',
    );
    expect(readDirectory(app)).toEqual(storedFiles);
  });
});

describe('a backup saved by another program', () => {
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const wrapBase64 = (key, value) => (key === 'base64' ? value.replace(/.{76}/g, '$&\r\n') : value);
  const rewriteJson = (text, replacer, indentation) =>
    JSON.stringify(JSON.parse(text), replacer, indentation);
  const changeFileEntries = (text, changes) =>
    rewriteJson(text, (key, value) =>
      key === 'files' ? value.map((entry) => ({ ...entry, ...changes(entry) })) : value,
    );

  test.each(
    Object.entries({
      'reversed keys': (text) => rewriteJson(text, reverseKeys),
      'a BOM, tabs and CRLF': (text) =>
        `\ufeff${rewriteJson(text, null, '\t').replaceAll('\n', '\r\n')}`,
      'escaped slashes': (text) => text.replaceAll('/', '\\/'),
      'escaped plus and equals signs': (text) =>
        text.replaceAll('+', '\\u002B').replaceAll('=', '\\u003d'),
      'wrapped base64 lines': (text) => rewriteJson(text, wrapBase64),
      'unknown fields': (text) =>
        text.replace('"bikes":[{', '"app":{"base64":"x"},"bikes":[{"gears":8,'),
      'its own directory names': (text) => text.replaceAll('attachments/', 'Meine Fotos/2026/'),
      'file names of the store': (text) =>
        text.replaceAll(COMPLETE_GARAGE.photos[0].fileUri, 'records/bikes-1.json'),
      'files matched by name alone': (text) =>
        changeFileEntries(text, () => ({ id: 'file', size: undefined })),
      'files matched by id alone': (text) =>
        changeFileEntries(text, ({ id, name }) => ({
          name: id === 'invoice-2' ? name : 'IMG.jpg',
        })),
    }),
  )('imports with %s', async (_description, rewrite) => {
    const app = await createFilledApp(buildLargeContent);
    const restoredApp = await restartApp(await restoreIntoNewApp(rewrite(await exportText(app))));
    expect(await readGarage(restoredApp)).toEqual(await readGarage(app));
  });
});

test('every id field of a schema is a link that backups check', () => {
  const idFields = BACKUP_TYPES.flatMap((type) =>
    Object.keys(RECORD_TYPES[type].schema.shape)
      .filter((field) => /Ids?$/.test(field) && field !== 'notificationId')
      .map((field) => `${type}.${field}`),
  );
  expect(BACKUP_LINKS.map(({ type, field }) => `${type}.${field}`).sort()).toEqual(idFields.sort());
});
