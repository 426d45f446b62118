import { createContainer } from '../../src/lib/mediaObjects';
import { loadSections } from '../../src/library/sections';
import { getServerRoot } from '../../src/library/sourceSelectors';

const ROOT = getServerRoot({ id: 'uuid:server', name: 'root' });

async function loadLabels(childTitlesByTitle) {
  const pageStore = {
    loadPage: async ({ title }) => ({
      isLast: true,
      slots: childTitlesByTitle[title].map(childTitle =>
        createContainer({ ...ROOT, objectId: childTitle, title: childTitle }),
      ),
    }),
  };
  const sections = await loadSections(ROOT)(null, null, { pageStore });
  return sections.map(({ label }) => label);
}

test('puts the categories of the root in a fixed order', async () => {
  expect(
    await loadLabels({ root: ['Folders', 'Albums', 'By Artist'] }),
  ).toEqual(['Artist', 'Album', 'Folder']);
});

test('looks inside Music and keeps every music container reachable', async () => {
  const labels = await loadLabels({
    root: ['Browse Folders', 'Music', 'Pictures', 'Video'],
    Music: ['Album', 'All Music', 'Artist', 'Folders', 'Genre'],
  });

  expect(labels).toEqual([
    'Artist',
    'Album',
    'Genre',
    'Folder',
    'All Music',
    'Browse Folders',
  ]);
});

test('gives an unfamiliar layout no sections', async () => {
  expect(await loadLabels({ root: ['Interpreten', 'Alben'] })).toEqual([]);
});
