import { AboutScreen } from './AboutScreen';

export const settingsRoutes = { About: AboutScreen };
