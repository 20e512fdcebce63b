// What every Files implementation must do. Plain data, so that Jest and Chromium both run it.
import { Files } from '../../context/interfaces/Files';

const TEXT = 'Müller 🚲 €';
const BYTES = [0, 255, 128, 10, 13, 34, 92];
const BASE64 = 'AP+ACg0iXA==';

const getOutcome = (promise) =>
  promise.then(
    () => 'resolved',
    () => 'rejected',
  );
const writeBytes = (files) => files.writeTemporaryFile('a #1.bin', BASE64, 'base64');
const readPathAsBase64 = async (files, path) => files.readBase64(await files.resolveUri(path));

/** Title → `{ run(files), expected }`. Each case gets an empty implementation. */
export const FILES_CONTRACT = {
  'has exactly the methods of the interface': {
    run: async (files) => Object.keys(files).sort(),
    expected: [...Files].sort(),
  },
  'writeText replaces longer content and keeps any character': {
    async run(files) {
      await files.writeText('a/b/c.json', TEXT.repeat(3));
      await files.writeText('a/b/c.json', TEXT);
      return files.readText('a/b/c.json');
    },
    expected: TEXT,
  },
  'readText rejects for a missing file': {
    run: (files) => getOutcome(files.readText('missing.json')),
    expected: 'rejected',
  },
  'getSize rejects for a missing file': {
    run: async (files) => getOutcome(files.getSize(await files.resolveUri('missing.jpg'))),
    expected: 'rejected',
  },
  'paths cannot leave the private directory': {
    run: (files) =>
      Promise.all(
        ['../a', 'a/../../b', '/a', 'file:///a', '..\\a'].map((path) =>
          getOutcome(files.exists(path)),
        ),
      ),
    expected: Array(5).fill('rejected'),
  },
  'exists finds files and directories, but no name prefix': {
    async run(files) {
      await files.writeText('ab/c', TEXT);
      return Promise.all(['ab/c', 'ab', 'a'].map((path) => files.exists(path)));
    },
    expected: [true, true, false],
  },
  'listNames returns direct children only': {
    async run(files) {
      for (const path of ['a/1', 'a/2/3', 'ab/4']) await files.writeText(path, TEXT);
      return [(await files.listNames('a')).sort(), await files.listNames('missing')];
    },
    expected: [['1', '2'], []],
  },
  'move creates the target directory': {
    async run(files) {
      await files.writeText('a', TEXT);
      await files.move('a', 'b/c');
      return [await files.exists('a'), await files.readText('b/c')];
    },
    expected: [false, TEXT],
  },
  'move keeps an existing target': {
    async run(files) {
      await files.writeText('a', 'source');
      await files.writeText('b', 'target');
      const outcome = await getOutcome(files.move('a', 'b'));
      return [outcome, await files.readText('a'), await files.readText('b')];
    },
    expected: ['rejected', 'source', 'target'],
  },
  'remove takes directories and missing paths': {
    async run(files) {
      for (const path of ['a/b/c', 'ab']) await files.writeText(path, TEXT);
      await files.remove('a');
      await files.remove('a');
      return [await files.exists('a/b/c'), await files.exists('ab')];
    },
    expected: [false, true],
  },
  'a copy outlives its temporary source': {
    async run(files) {
      const uri = await writeBytes(files);
      await files.copyFromUri(uri, 'a/b.bin');
      await files.removeTemporaryFile(uri);
      return [await getOutcome(files.getSize(uri)), await readPathAsBase64(files, 'a/b.bin')];
    },
    expected: ['rejected', BASE64],
  },
  'removeTemporaryFile never removes a stored file': {
    async run(files) {
      await files.copyFromUri(await writeBytes(files), 'a.bin');
      await files.removeTemporaryFile(await files.resolveUri('a.bin'));
      return readPathAsBase64(files, 'a.bin');
    },
    expected: BASE64,
  },
  'computeHash depends on the content alone': {
    async run(files) {
      const uri = await writeBytes(files);
      const copyUri = await files.copyToTemporaryFile(uri, 'copy.bin');
      const otherUri = await files.writeTemporaryFile('copy.bin', TEXT, 'utf8');
      const hashes = await Promise.all([uri, copyUri, otherUri].map(files.computeHash));
      return hashes.map((hash) => hash === hashes[0]);
    },
    expected: [true, true, false],
  },
  'readBytes stops at the end of the file': {
    run: async (files) => [...(await files.readBytes(await writeBytes(files), 2, 100))],
    expected: BYTES.slice(2),
  },
  'convertBytesToText converts only the given view': {
    run: async (files) => [
      await files.convertBytesToText(new TextEncoder().encode(`${TEXT}!`).subarray(0, -1), 'utf8'),
      await files.convertBytesToText(new Uint8Array(BYTES), 'base64'),
    ],
    expected: [TEXT, BASE64],
  },
  'a discarded writer leaves no file': {
    async run(files) {
      const writer = await files.openWriter('a.bin');
      await writer.append(TEXT, 'utf8');
      await writer.discard();
      return files.exists('a.bin');
    },
    expected: false,
  },
  'a writer joins parts of both encodings': {
    async run(files) {
      const writers = [await files.openWriter('a/b.bin'), await files.openTemporaryWriter('c.bin')];
      const contents = [];
      for (const writer of writers) {
        await writer.append('AP+A', 'base64');
        await writer.append('', 'base64');
        await writer.append('\n\r"\\', 'utf8');
        contents.push(await files.readBase64(await writer.close()));
      }
      return contents;
    },
    expected: [BASE64, BASE64],
  },
};
