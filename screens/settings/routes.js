import { AboutScreen } from './AboutScreen';
import { LicensesScreen } from './LicensesScreen';

export const settingsRoutes = { About: AboutScreen, Licenses: LicensesScreen };
