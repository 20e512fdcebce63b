import { act, renderHook } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { PdfReaderProvider, usePdfReader } from '../../context/PdfReaderContext';
import { PlatformProvider } from '../../context/PlatformContext';

const PAGE_SIZES = [{ width: 595, height: 842 }];
const RESULTS_BY_COMMAND = { openDocument: { pageCount: 1 }, listPageSizes: PAGE_SIZES };

let mountedPageCount = 0;

function FakeWebPage({ onMessage, ref }) {
  useImperativeHandle(ref, () => ({
    postMessage: ({ command }) => setTimeout(onMessage, 1, { result: RESULTS_BY_COMMAND[command] }),
  }));
  useEffect(() => {
    mountedPageCount += 1;
    onMessage({});
    return () => {
      mountedPageCount -= 1;
    };
  }, [onMessage]);
  return null;
}

const platform = {
  WebPage: FakeWebPage,
  assets: { readText: async () => '<!doctype html>' },
  files: { getSize: async () => 4, readBase64: async () => 'JVBERg==' },
};

function Providers({ children }) {
  return (
    <PlatformProvider platform={platform}>
      <PdfReaderProvider>{children}</PdfReaderProvider>
    </PlatformProvider>
  );
}

const renderPdfReader = () => renderHook(usePdfReader, { wrapper: Providers }).result.current;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function requestPageSizes(pdfReader) {
  const pageSizes = pdfReader.listPageSizes('file:///invoice.pdf');
  // React mounts the page at the end of the first step, and the page replies during the second.
  await advanceTime(0);
  await advanceTime(100);
  return pageSizes;
}

beforeEach(() => jest.useFakeTimers());

test('mounts no page before the first request', async () => {
  renderPdfReader();
  await advanceTime(100);
  expect(mountedPageCount).toBe(0);
});

test('answers a request through the page', async () => {
  expect(await requestPageSizes(renderPdfReader())).toEqual(PAGE_SIZES);
});

test('unmounts an idle page', async () => {
  await requestPageSizes(renderPdfReader());
  await advanceTime(60_000);
  expect(mountedPageCount).toBe(0);
});

test('answers again after the idle page was unmounted', async () => {
  const pdfReader = renderPdfReader();
  await requestPageSizes(pdfReader);
  await advanceTime(60_000);
  expect(await requestPageSizes(pdfReader)).toEqual(PAGE_SIZES);
});
