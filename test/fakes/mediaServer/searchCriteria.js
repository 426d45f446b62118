import { UpnpFault } from '../upnp/soap';
import { PROPERTY_READERS, foldAsciiCase } from './properties';

const TOKEN_PATTERN = /"(?:[^"\\]|\\["\\])*"|[()]|[^\s()"]+|"/g;

const COMPARISONS = {
  '=': (value, operand) => value === operand,
  '!=': (value, operand) => value !== operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  contains: (value, operand) => value.includes(operand),
  doesnotcontain: (value, operand) => !value.includes(operand),
  derivedfrom: (value, operand) => value.startsWith(operand),
};

function assertCriteria(condition) {
  if (!condition) {
    throw new UpnpFault(708, 'Unsupported or invalid search criteria');
  }
}

/** Compiles ContentDirectory search criteria into a predicate, or throws fault 708. */
export function compileSearchCriteria(criteria, options) {
  const tokens = criteria.match(TOKEN_PATTERN) ?? [];
  const foldCase = options.foldsUnicodeCase
    ? text => text.toLowerCase()
    : foldAsciiCase;

  function acceptToken(expectedToken) {
    return tokens[0]?.toLowerCase() === expectedToken && tokens.shift();
  }

  function parseComparison() {
    const [property, operator = '', operand = ''] = tokens.splice(0, 3);
    assertCriteria(options.searchCapabilities.includes(property));
    const readValue = PROPERTY_READERS[property];
    if (operator === 'exists') {
      assertCriteria(operand === 'true' || operand === 'false');
      return object => Boolean(readValue(object)) === (operand === 'true');
    }
    const compare = COMPARISONS[operator.toLowerCase()];
    assertCriteria(compare && /^"[\s\S]*"$/.test(operand));
    const text = foldCase(operand.slice(1, -1).replace(/\\(["\\])/g, '$1'));
    return object => compare(foldCase(String(readValue(object) ?? '')), text);
  }

  function parseOperand() {
    if (!acceptToken('(')) {
      return parseComparison();
    }
    const predicate = parseDisjunction();
    assertCriteria(acceptToken(')'));
    return predicate;
  }

  function parseList(separator, parseItem) {
    const predicates = [parseItem()];
    while (acceptToken(separator)) {
      predicates.push(parseItem());
    }
    return predicates;
  }

  function parseConjunction() {
    const predicates = parseList('and', parseOperand);
    return object => predicates.every(predicate => predicate(object));
  }

  function parseDisjunction() {
    const predicates = parseList('or', parseConjunction);
    return object => predicates.some(predicate => predicate(object));
  }

  const predicate = parseDisjunction();
  assertCriteria(tokens.length === 0);
  return predicate;
}
