import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import reportFontAsset from '../assets/generated/reportFont.html';
import reportScriptAsset from '../assets/generated/reportScript.html';
import { usePdfReader } from '../context/PdfReaderContext';
import { usePlatform } from '../context/PlatformContext';
import { useLocale, useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { createFormatters } from '../domain/formatters';
import { renderPrintHtml } from '../domain/reports/html/renderReport';
import { readDossier } from '../storage/readDossier';
import { useToday } from './clock.service';
import { prepareReport } from './prepareReport';

/** The bike's records as they were on mount, so that a preview does not change under the user. */
export function useDossierSnapshot(bikeId) {
  const store = useStore();
  const { data } = useQuery({
    queryKey: ['dossier', useId(), bikeId],
    queryFn: () => readDossier(store, bikeId),
    gcTime: 0,
    throwOnError: true,
  });
  return data;
}

/** Words and dates follow the app's language; amounts and the paper size follow the device. */
export function useReportContext() {
  const { t } = useTranslation();
  const { language, locale, deviceLocale, region } = useLocale();
  const { unit } = useSettings();
  const formatters = createFormatters({ locale, moneyLocale: deviceLocale, unit });
  return { t, formatters, language, region, today: useToday() };
}

/** Prepares the report of `request`, and again whenever its `options` change. */
export function usePreparedReport(request) {
  const { assets, files, images } = usePlatform();
  const dependencies = { files, images, pdfReader: usePdfReader() };
  const context = useReportContext();
  const [imageCache] = useState(() => new Map());
  const [progress, setProgress] = useState(0);

  const { data, error, refetch } = useQuery({
    queryKey: ['preparedReport', useId(), request.options],
    queryFn: async ({ signal }) => ({
      ...(await prepareReport(dependencies, {
        request,
        context,
        imageCache,
        signal,
        onProgress: setProgress,
      })),
      fontHtml: await assets.readText(reportFontAsset),
      scriptHtml: await assets.readText(reportScriptAsset),
    }),
    gcTime: 0,
  });
  return { preparedReport: data, progress, error, retry: refetch };
}

export function useShareReport() {
  const { printer } = usePlatform();
  return useMutation({
    mutationFn({ preparedReport, pagesHtml }) {
      const { paperSize, fileName } = preparedReport.report;
      return printer.sharePdf({
        html: renderPrintHtml(preparedReport, pagesHtml),
        paperSize,
        fileName,
      });
    },
  });
}
