import { BikeDetailScreen } from './detail/BikeDetailScreen';
import { BikeEditorScreen } from './editor/BikeEditorScreen';

export const garageRoutes = { BikeDetail: BikeDetailScreen, BikeEditor: BikeEditorScreen };
