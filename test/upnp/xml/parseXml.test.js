import fc from 'fast-check';
import { MAX_RESPONSE_BYTES, MAX_XML_DEPTH } from '../../../src/upnp/limits';
import { getAttribute } from '../../../src/upnp/xml/elements';
import {
  escapeXml,
  removeIllegalCharacters,
} from '../../../src/upnp/xml/escaping';
import { parseXml } from '../../../src/upnp/xml/parseXml';

const parseRoot = xml => parseXml(xml).children[0];
const nestElements = depth => '<a>'.repeat(depth) + '</a>'.repeat(depth);

test.each([
  ['a number', '007', '007'],
  ['an exponent', '1e3', '1e3'],
  ['numeric entities', 'Bj&#246;rk &#x1F3B5;', 'Björk 🎵'],
  ['an escaped entity', '&amp;lt; &#38;amp;', '&lt; &amp;'],
  ['a bare ampersand', 'R&N', 'R&N'],
  ['an impossible code point', '&#9999999;', '&#9999999;'],
  ['control characters', 'a\u0001b&#0;c', 'abc'],
  ['CDATA', '<![CDATA[<b> &amp;]]>', '<b> &amp;'],
  [
    'long text that ends in a bracket',
    'Symphony &amp; more > [Live]]',
    'Symphony & more > [Live]]',
  ],
  ['long text in brackets', '[[Symphony &amp; more]]', '[[Symphony & more]]'],
])('reads %s as text', (_, content, expectedText) => {
  expect(parseRoot(`<a>${content}</a>`).text).toBe(expectedText);
});

test('matches an undeclared prefix by local name', () => {
  expect(parseRoot('<x:a/>').name).toBe('a');
});

test('ignores a byte order mark and trailing NULs', () => {
  expect(parseRoot('\ufeff<?xml version="1.0"?><a>b</a>\0\0').text).toBe('b');
});

test('reads text that fills a response of the maximum size', () => {
  const length = MAX_RESPONSE_BYTES - '<a></a>'.length;
  expect(parseRoot(`<a>${'x'.repeat(length)}</a>`).text.length).toBe(length);
});

test('accepts the maximum depth', () => {
  expect(parseRoot(nestElements(MAX_XML_DEPTH)).name).toBe('a');
});

test.each([MAX_XML_DEPTH + 1, 100000])('refuses a depth of %i', depth => {
  expect(() => parseXml(nestElements(depth))).toThrow(/nest/);
});

test('refuses a DOCTYPE with entities', () => {
  expect(() => parseXml('<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>')).toThrow(
    'DOCTYPE with entities',
  );
});

test('accepts a DOCTYPE without entities', () => {
  expect(parseRoot('<!DOCTYPE a><a>b</a>').text).toBe('b');
});

test('escaped text survives in content and in attributes', () => {
  const texts = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
  );
  fc.assert(
    fc.property(texts, text => {
      const element = parseRoot(
        `<a b="${escapeXml(text)}">${escapeXml(text)}</a>`,
      );
      const expectedText = removeIllegalCharacters(text);
      expect([element.text, getAttribute(element, 'b')]).toEqual([
        expectedText,
        expectedText,
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
