import { getRangeObjects } from './paging/readRange';

/**
 * A top-level container, shown as one segment of the source's first screen.
 *
 * @typedef {object} Section
 * @property {string} label
 * @property {string} title
 * @property {boolean} isCategory True for artists, albums, genres and folders.
 * @property {import('../lib/mediaObjects').Container} container
 */

const CATEGORIES = [
  { label: 'Artist', title: 'Artists', pattern: /^(by |all )?artists?$/i },
  { label: 'Album', title: 'Albums', pattern: /^(by |all )?albums?$/i },
  { label: 'Genre', title: 'Genres', pattern: /^(by |all )?genres?$/i },
  {
    label: 'Folder',
    title: 'Folders',
    pattern: /^((by |browse |files & )?folders?|directories|pc directory)$/i,
  },
];
const DEFAULT_LABEL = 'Album';
const MIN_CATEGORY_COUNT = 2;
const MAX_SECTION_COUNT = 16;
const MUSIC_TITLE_PATTERN = /^(music|audio)$/i;
const NON_MUSIC_TITLE_PATTERN = /^(pictures?|photos?|images?|videos?|movies)$/i;

/** Returns the children of a short page that holds only containers, or none. */
function getMenuContainers(page) {
  const objects = getRangeObjects(page);
  const isMenu =
    page.isLast &&
    objects.length <= MAX_SECTION_COUNT &&
    objects.every(({ kind }) => kind === 'container');
  return isMenu
    ? objects.filter(({ title }) => !NON_MUSIC_TITLE_PATTERN.test(title))
    : [];
}

function createSections(containers) {
  const categorySections = CATEGORIES.map(({ label, title, pattern }) => ({
    label,
    title,
    isCategory: true,
    container: containers.find(container => pattern.test(container.title)),
  })).filter(section => section.container);
  if (categorySections.length < MIN_CATEGORY_COUNT) {
    return [];
  }
  const otherSections = containers
    .filter(
      other => !categorySections.some(({ container }) => container === other),
    )
    .map(container => ({
      label: container.title,
      title: container.title,
      isCategory: false,
      container,
    }));
  return [...categorySections, ...otherSections];
}

/**
 * Thunk that resolves with the Sections of `root`, looking inside a Music
 * container where the server has one. An unfamiliar layout has no sections.
 */
export function loadSections(root, { signal } = {}) {
  return async (dispatch, getState, { pageStore }) => {
    const loadMenu = async container =>
      getMenuContainers(await pageStore.loadPage(container, 0, { signal }));
    const rootContainers = await loadMenu(root);
    const rootSections = createSections(rootContainers);
    const music = rootContainers.find(({ title }) =>
      MUSIC_TITLE_PATTERN.test(title),
    );
    if (rootSections.length > 0 || !music) {
      return rootSections;
    }
    const musicContainers = await loadMenu(music);
    return musicContainers.length === 0
      ? []
      : createSections([
          ...musicContainers,
          ...rootContainers.filter(container => container !== music),
        ]);
  };
}

export function getDefaultSection(sections) {
  return sections.find(({ label }) => label === DEFAULT_LABEL) ?? sections[0];
}
