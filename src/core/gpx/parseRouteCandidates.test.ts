import { positionArbitrary, PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import * as fc from 'fast-check';

import { RuleError } from '../validation/RuleError';
import { parseRouteCandidates } from './parseRouteCandidates';

const POINTS = [
  { lat: 37.8, lon: -122.4 },
  { lat: 37.9, lon: -122.5 },
];

function writePoints(tag, points = POINTS, content = '') {
  return points
    .map(({ lat, lon }) => `<${tag} lat="${lat}" lon="${lon}">${content}</${tag}>`)
    .join('');
}

function writeRouteFile(points = POINTS, pointContent = '') {
  return `<gpx><rte>${writePoints('rtept', points, pointContent)}</rte></gpx>`;
}

function parseFirstPoints(xml) {
  return parseRouteCandidates(xml)[0].points;
}

test('returns routes, then tracks, then the waypoint list', () => {
  const xml = `<gpx>
    ${writePoints('wpt')}
    <trk><name>Sunday</name><trkseg>${writePoints('trkpt')}</trkseg></trk>
    <rte><name>Out</name>${writePoints('rtept')}</rte>
    <rte><name/>${writePoints('rtept')}</rte>
  </gpx>`;
  expect(parseRouteCandidates(xml)).toEqual([
    { kind: 'route', name: 'Out', points: POINTS },
    { kind: 'route', name: null, points: POINTS },
    { kind: 'track', name: 'Sunday', points: POINTS },
    { kind: 'waypoints', name: null, points: POINTS },
  ]);
});

test('joins the segments of a track', () => {
  const segment = `<trkseg>${writePoints('trkpt')}</trkseg>`;
  const xml = `<gpx><trk>${segment}<trkseg/>${segment}</trk></gpx>`;
  expect(parseFirstPoints(xml)).toEqual([...POINTS, ...POINTS]);
});

test('omits a candidate with fewer than 2 points', () => {
  const xml = `<gpx>${writePoints('wpt')}<rte><rtept lat="1" lon="2"/></rte><trk/></gpx>`;
  expect(parseRouteCandidates(xml).map(({ kind }) => kind)).toEqual(['waypoints']);
});

test('reads a file that starts with a byte order mark', () => {
  expect(parseFirstPoints(`\ufeff<?xml version="1.0"?>\r\n${writeRouteFile()}`)).toEqual(POINTS);
});

test('keeps track points that have no time', () => {
  const timedPoints = writePoints('trkpt', POINTS, '<time>2026-05-01T10:00:00Z</time>');
  const xml = `<gpx><trk><trkseg>${timedPoints}${writePoints('trkpt')}</trkseg></trk></gpx>`;
  expect(parseFirstPoints(xml)).toHaveLength(4);
});

test('reads tags with a namespace prefix', () => {
  const xml = `<g:gpx xmlns:g="urn:gpx"><g:rte>${writePoints('g:rtept')}</g:rte></g:gpx>`;
  expect(parseFirstPoints(xml)).toEqual(POINTS);
});

test('ignores names and points inside extensions', () => {
  const extensions = '<extensions><x:name>Red</x:name><x:rpt lat="1" lon="2"/></extensions>';
  expect(parseFirstPoints(writeRouteFile(POINTS, extensions))).toEqual(POINTS);
});

test.each([
  ['001', '001'],
  ['1E5', '1E5'],
  ['true', 'true'],
  ['Caf&#233; &#x2693;', 'Café ⚓'],
  ['Bait &amp; Tackle &quot;2&quot;', 'Bait & Tackle "2"'],
  ['Mary&apos;s &lt;dock&gt;', "Mary's <dock>"],
  ['<![CDATA[ R&R <1> ]]>', 'R&R <1>'],
])('reads the name %s as %s', (source, expected) => {
  expect(parseFirstPoints(writeRouteFile(POINTS, `<name>${source}</name>`))[0].name).toBe(expected);
});

test.each([
  [' +37.5 ', 37.5],
  ['-.5', -0.5],
  ['1.0E-4', 0.0001],
])('reads the latitude "%s"', (lat, expected) => {
  expect(parseFirstPoints(writeRouteFile([{ lat, lon: 0 }, ...POINTS]))[0].lat).toBe(expected);
});

test.each([
  [{ lat: '91', lon: '0' }, 'an invalid latitude: “91”'],
  [{ lat: '37,8', lon: '0' }, 'an invalid latitude: “37,8”'],
  [{ lat: '0x10', lon: '0' }, 'an invalid latitude: “0x10”'],
  [{ lat: '0', lon: '-180.1' }, 'an invalid longitude: “-180.1”'],
  [{ lat: '0', lon: '' }, 'no longitude'],
])('refuses the whole file for the point %j', (point, cause) => {
  expect(() => parseRouteCandidates(writeRouteFile([...POINTS, point]))).toThrow(
    `Route point 3 has ${cause}`,
  );
});

test.each([
  [0, 'No route found in file'],
  [1, 'A route needs at least 2 points'],
])('refuses a file with %i points', (pointCount, message) => {
  expect(() => parseRouteCandidates(writeRouteFile(POINTS.slice(0, pointCount)))).toThrow(message);
});

describe('for any valid route', () => {
  const arbitraryPoints = fc.array(positionArbitrary, { minLength: 2 });

  test('every coordinate is read exactly', () => {
    const property = fc.property(arbitraryPoints, (points) => {
      expect(parseFirstPoints(writeRouteFile(points))).toEqual(points);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a file truncated at any offset is refused', () => {
    const property = fc.property(arbitraryPoints, fc.nat(), (points, offset) => {
      const xml = writeRouteFile(points);
      expect(() => parseRouteCandidates(xml.slice(0, offset % xml.length))).toThrow(RuleError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
