import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listDishPhotos, readPlateDataSet } from './photo-data-set';

async function createDirectory(files: Record<string, string>): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return directory;
}

function createPlateDirectory(row: string): Promise<string> {
  return createDirectory({
    'labels.tsv': `file\tlabels\tboxes\n${row}\n`,
    'label-groups.tsv': 'plate_label\tdish_labels\nfish\tsalmon,white_fish\n',
  });
}

describe('listDishPhotos', () => {
  it('labels each JPEG with its directory', async () => {
    const directory = await createDirectory({ 'dal/1.jpg': '', 'dal/notes.txt': '' });

    expect(await listDishPhotos(directory)).toEqual([
      { file: join(directory, 'dal/1.jpg'), label: 'dal' },
    ]);
  });

  it('rejects a directory without labelled photos', async () => {
    await expect(listDishPhotos(await createDirectory({ '1.jpg': '' }))).rejects.toThrow(
      'expected <label>/*.jpg',
    );
  });
});

describe('readPlateDataSet', () => {
  it('parses boxes', async () => {
    const { photos } = await readPlateDataSet(
      await createPlateDirectory('1.jpg\tfish\tfish:0,0.1,0.5,1'),
    );

    expect(photos[0]?.boxes).toEqual([
      { label: 'fish', region: { left: 0, top: 0.1, right: 0.5, bottom: 1 } },
    ]);
  });

  it.each(['1.jpg\tfish,rice\t', '1.jpg\tfish,rice'])(
    'accepts a row without boxes: %j',
    async (row) => {
      const { photos } = await readPlateDataSet(await createPlateDirectory(row));

      expect(photos).toMatchObject([{ labels: ['fish', 'rice'], boxes: [] }]);
    },
  );

  it('rejects a malformed box', async () => {
    const directory = await createPlateDirectory('1.jpg\tfish\tfish:0,1');

    await expect(readPlateDataSet(directory)).rejects.toThrow(
      'expected label:left,top,right,bottom',
    );
  });
});
