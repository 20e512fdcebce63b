import { createPageConnection } from '../../../context/pdfReader/createPageConnection';
import { createPdfReader } from '../../../context/pdfReader/createPdfReader';

const PAGE_SIZES = [{ width: 595, height: 842 }];
const RESULTS_BY_COMMAND = { openDocument: { pageCount: 1 }, listPageSizes: PAGE_SIZES };
const UNREADABLE = { messageKey: 'common.errors.pdfUnreadable' };

/** A reader over fake pages. A page in `silentPageIndexes` starts, but answers no command. */
function createReaderWithFakePages({
  base64 = 'JVBERg==',
  byteCount = 4,
  silentPageIndexes = [],
} = {}) {
  const pages = [];
  const files = { getSize: async () => byteCount, readBase64: jest.fn(async () => base64) };

  async function openConnection() {
    const connection = createPageConnection('', () => {});
    const { ref, onMessage, onTerminate } = connection.pageProps;
    const isSilent = silentPageIndexes.includes(pages.length);
    const requests = [];
    ref({
      async postMessage(request) {
        requests.push(request);
        await Promise.resolve();
        if (!isSilent) onMessage({ result: RESULTS_BY_COMMAND[request.command] });
      },
    });
    pages.push({ requests, terminate: onTerminate, isClosed: connection.isClosed });
    return connection;
  }

  return { reader: createPdfReader({ files, openConnection }), pages, files };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends a file once for consecutive requests', async () => {
  const { reader, files } = createReaderWithFakePages();
  await Promise.all(['a.pdf', 'a.pdf', 'b.pdf'].map(reader.listPageSizes));
  expect(files.readBase64.mock.calls).toEqual([['a.pdf'], ['b.pdf']]);
});

test('splits a large file into chunks', async () => {
  const { reader, pages } = createReaderWithFakePages({ base64: 'A'.repeat(2_500_000) });
  await reader.listPageSizes('a.pdf');
  const chunkLengths = pages[0].requests
    .filter(({ command }) => command === 'appendChunk')
    .map(({ parameters }) => parameters.base64.length);
  expect(chunkLengths).toEqual([1_000_000, 1_000_000, 500_000]);
});

test('refuses a file over 30 MB without reading it', async () => {
  const { reader, files } = createReaderWithFakePages({ byteCount: 30_000_001 });
  await expect(reader.listPageSizes('a.pdf')).rejects.toMatchObject({
    messageKey: 'common.errors.pdfTooLarge',
  });
  expect(files.readBase64).not.toHaveBeenCalled();
});

test('rejects if the page never replies', async () => {
  const { reader } = createReaderWithFakePages({ silentPageIndexes: [0] });
  const outcomes = Promise.allSettled([reader.listPageSizes('a.pdf')]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcomes).toMatchObject([{ reason: UNREADABLE }]);
});

test('a crashed page fails its own request and not the queued one', async () => {
  const { reader, pages } = createReaderWithFakePages({ silentPageIndexes: [0] });
  const outcomes = Promise.allSettled(['a.pdf', 'b.pdf'].map(reader.listPageSizes));
  await jest.advanceTimersByTimeAsync(0);
  pages[0].terminate();
  expect(await outcomes).toMatchObject([{ reason: UNREADABLE }, { value: PAGE_SIZES }]);
});

test('sends the file again after the system ended an idle page', async () => {
  const { reader, pages } = createReaderWithFakePages();
  await reader.listPageSizes('a.pdf');
  pages[0].terminate();
  await reader.listPageSizes('a.pdf');
  expect(pages[1].requests).toEqual(pages[0].requests);
});

test('closes the page after a minute without requests', async () => {
  const { reader, pages } = createReaderWithFakePages();
  await reader.listPageSizes('a.pdf');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(pages[0].isClosed()).toBe(true);
});
