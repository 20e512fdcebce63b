import { PhotosScreen } from './PhotosScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoRoutes = { Photos: PhotosScreen, PhotoViewer: PhotoViewerScreen };
