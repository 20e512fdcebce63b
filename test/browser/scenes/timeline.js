import { openEmptySection, openSampleSection } from './openers';

export const timelineScenes = {
  'timeline-empty': (app) => openEmptySection(app, 'Timeline'),
  timeline: (app) => openSampleSection(app, 'Timeline'),
  async 'timeline-oldest-first'(app) {
    await openSampleSection(app, 'Timeline');
    await app.tapButton(app.t('timeline.showOldestFirst'));
  },
  async 'timeline-undated'(app) {
    await app.open();
    await app.addBike({ name: 'Brompton', purchasePrice: '1450' });
    await app.openSection('Timeline');
  },
};
