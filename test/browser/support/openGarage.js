import { buildJpeg } from '../../support/images';
import { FIXTURE_BACKUP, importBackup } from './backupSteps';

/** Imports a garage from reportGarages.js and opens its bike. Each file is `fileContent`, or a JPEG. */
export async function openGarage(app, garage, fileContent) {
  const base64 = (fileContent ?? (await buildJpeg()).buffer).toString('base64');
  const files = [...garage.photos, ...garage.documents].map(({ id, fileUri }) => ({
    id,
    name: fileUri,
    base64,
  }));
  await app.open();
  await importBackup(app, { ...FIXTURE_BACKUP, ...garage, files }, 'merge');
  await app.openTab('Garage');
  await app.tapRow('Commuter');
}
