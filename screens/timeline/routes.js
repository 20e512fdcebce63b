import { TimelineScreen } from './TimelineScreen';

export const timelineRoutes = { Timeline: TimelineScreen };
