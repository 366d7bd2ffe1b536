import { checkGpxSize, MAX_GPX_BYTE_COUNT, parseGpxDocument } from './gpxDocument';

const WAYPOINT = '<wpt lat="1" lon="2"/>';

test('accepts a size of exactly 5 MB', () => {
  expect(() => checkGpxSize(5 * 1024 * 1024)).not.toThrow();
});

test('measures the size limit in bytes', () => {
  const xml = `<gpx><desc>${'é'.repeat(MAX_GPX_BYTE_COUNT / 2)}</desc></gpx>`;
  expect(() => parseGpxDocument(xml)).toThrow('File too large');
});

test('accepts 5,000 points', () => {
  expect(parseGpxDocument(`<gpx>${WAYPOINT.repeat(5000)}</gpx>`).wpt).toHaveLength(5000);
});

test('counts points of every kind toward the limit', () => {
  const route = '<rte><rtept lat="1" lon="2"/></rte>';
  const track = '<trk><trkseg><trkpt lat="1" lon="2"></trkpt></trkseg></trk>';
  const xml = `<gpx>${WAYPOINT.repeat(4999)}${route}${track}</gpx>`;
  expect(() => parseGpxDocument(xml)).toThrow('File too large');
});

test.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['KML', '<kml><Document/></kml>', 'This is not a GPX file'],
  ['a ZIP archive', 'PK\x03\x04\ufffd', 'This is not a GPX file'],
  ['a page that contains GPX', `<html><gpx>${WAYPOINT}</gpx></html>`, 'This is not a GPX file'],
  ['a truncated file', `<gpx>${WAYPOINT}${WAYPOINT}`, 'This GPX file is incomplete'],
  ['mismatched tags', '<gpx>\n<rte></trk>\n</gpx>', 'This GPX file is damaged at line 2'],
  [
    'an external entity',
    '<!DOCTYPE gpx [<!ENTITY name SYSTEM "name.txt">]><gpx>&name;</gpx>',
    'contains XML that Dueback cannot read',
  ],
])('names the cause for %s', (_, text, message) => {
  expect(() => parseGpxDocument(text)).toThrow(message);
});
