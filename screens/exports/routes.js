import { ExportPreviewScreen } from './ExportPreviewScreen';

export const exportRoutes = { ExportPreview: ExportPreviewScreen };
