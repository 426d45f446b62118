import { foldText } from '../search/queryMatching';

const LETTER_PATTERN = /^[a-z]/;
const LEADING_ARTICLE_PATTERN = /^(the|an?) /i;
const BEFORE_LETTERS = 0;
const AFTER_LETTERS = 0x10000;

const getFirstCode = text => text.charCodeAt(0) || BEFORE_LETTERS;
const foldInitial = title => foldText(title.slice(0, 1));

function getAsciiCaselessRank(title) {
  return getFirstCode(title.replace(/^[A-Z]/, letter => letter.toLowerCase()));
}

function getFoldedRank(title) {
  const initial = foldInitial(title);
  if (LETTER_PATTERN.test(initial)) {
    return getFirstCode(initial);
  }
  // Punctuation, symbols and digits sort first; other scripts sort last.
  const code = getFirstCode(initial);
  const isOtherScript = code >= 0x100 && (code < 0x2000 || code >= 0x3040);
  return isOtherScript ? AFTER_LETTERS : BEFORE_LETTERS;
}

function getLettersFirstRank(title) {
  return getFoldedRank(title) || AFTER_LETTERS;
}

function ignoreArticle(getRank) {
  return title => getRank(title.replace(LEADING_ARTICLE_PATTERN, ''));
}

/** Byte order, as in MiniDLNA: Zelenka, eroica, Åse. */
const getByteRank = getFirstCode;

/**
 * The orders that servers sort by. Each ranks a title by its initial. The
 * strictest comes first and wins a tie.
 */
const COLLATIONS = [
  getByteRank,
  getAsciiCaselessRank,
  getFoldedRank,
  getLettersFirstRank,
  ignoreArticle(getFoldedRank),
  ignoreArticle(getLettersFirstRank),
];

function countInversions(titles, getRank) {
  const ranks = titles.map(getRank);
  return ranks.filter((rank, index) => rank < ranks[index - 1]).length;
}

/**
 * Returns `{getRank, inversionCount}` for the collation that best explains
 * the order of `titles`.
 */
export function detectCollation(titles, { excludesByteOrder = false } = {}) {
  return COLLATIONS.filter(
    getRank => !excludesByteOrder || getRank !== getByteRank,
  )
    .map(getRank => ({
      getRank,
      inversionCount: countInversions(titles, getRank),
    }))
    .reduce((best, candidate) =>
      candidate.inversionCount < best.inversionCount ? candidate : best,
    );
}

/** True when every collation ranks the two titles alike. */
export function haveSameInitials(left, right) {
  const getInitials = title =>
    title[0] + title.replace(LEADING_ARTICLE_PATTERN, '')[0];
  return getInitials(left) === getInitials(right);
}

export const NON_LETTER = '#';
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', NON_LETTER];

/** Returns the element of INDEX_LETTERS that `title` belongs to. */
export function getIndexLetter(title) {
  const initial = foldInitial(title);
  return LETTER_PATTERN.test(initial) ? initial[0].toUpperCase() : NON_LETTER;
}
