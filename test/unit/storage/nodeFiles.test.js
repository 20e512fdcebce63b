import { createNodeFiles } from '../../../scripts/backup/nodeFiles';
import { runInScratchDirectory } from '../../../scripts/backup/runInScratchDirectory';
import { FILES_CONTRACT } from '../../support/filesContract';

test.each(Object.entries(FILES_CONTRACT))('Node Files: %s', async (_title, { run, expected }) => {
  const actual = await runInScratchDirectory((directory) => run(createNodeFiles(directory)));
  expect(actual).toEqual(expected);
});
