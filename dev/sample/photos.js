import { getAttachmentPath } from '../../storage/paths';
import { renderImage } from './images/renderImage';
import * as scenes from './images/scenes';

const listPhotosByBike = (localize) => ({
  commuter: [
    { subject: 'side', dayOffset: -12, draw: scenes.drawCommuterSide },
    {
      subject: 'battery',
      dayOffset: -13,
      caption: localize('Serial number label', 'Typenschild'),
      draw: scenes.drawCommuterBattery,
    },
    {
      subject: 'lock',
      dayOffset: -40,
      caption: localize('Folding lock', 'Faltschloss'),
      draw: scenes.drawCommuterLock,
    },
    {
      subject: 'damage',
      dayOffset: -200,
      caption: localize('Bent mudguard', 'Schutzblech verbogen'),
      draw: scenes.drawCommuterDamage,
    },
    {
      subject: 'marks',
      dayOffset: -420,
      caption: localize('Chainstay scratch', 'Kratzer an der Kettenstrebe'),
      draw: scenes.drawCommuterScratch,
    },
    {
      dayOffset: -1024,
      caption: localize('First ride', 'Erste Ausfahrt'),
      draw: scenes.drawCommuterOnTour,
    },
  ],
  gravel: [
    { subject: 'side', dayOffset: -90, draw: scenes.drawGravelSide },
    {
      subject: 'frameNumber',
      dayOffset: -598,
      caption: localize('Under the bottom bracket', 'Unter dem Tretlager'),
      draw: scenes.drawGravelFrameNumber,
    },
  ],
});

export async function seedPhotos({ transaction, localize, getInstant }) {
  for (const [bikeId, photos] of Object.entries(listPhotosByBike(localize))) {
    for (const { draw, dayOffset, ...fields } of photos) {
      const id = `${bikeId}-${fields.subject ?? 'other'}`;
      const fileUri = getAttachmentPath(id, 'jpg');
      const takenAt = getInstant(dayOffset);
      await transaction.addFile(renderImage(draw), fileUri);
      await transaction.put('photos', { id, bikeId, fileUri, takenAt, ...fields });
    }
    await transaction.update('bikes', bikeId, { coverPhotoId: `${bikeId}-side` });
  }
}
