import { XMLParser, XMLValidator, type X2jOptions } from 'fast-xml-parser';

import { MAX_ROUTE_POINT_COUNT } from '../routes/route';
import { RuleError } from '../validation/RuleError';

export const MAX_GPX_BYTE_COUNT = 5 * 1024 * 1024;

type GpxTag = 'gpx' | 'rte' | 'rtept' | 'trk' | 'trkseg' | 'trkpt' | 'wpt' | 'name';

/** A parsed XML element: its children by tag, its attributes and its text. */
export interface GpxElement extends Partial<Record<GpxTag, GpxElement[]>> {
  '@lat'?: string;
  '@lon'?: string;
  '#text'?: string;
}

const TOO_LARGE_MESSAGE = 'File too large';
const NOT_GPX_MESSAGE = 'This is not a GPX file. Export the route as GPX (UTF-8) and try again.';
const POINT_TAGS = new Set(['rtept', 'trkpt', 'wpt']);
const ROOT_START_PATTERN = /<(\w+:)?gpx[\s/>]/;
const ROOT_END_PATTERN = /<\/(\w+:)?gpx\s*>/;

const PARSER_OPTIONS: X2jOptions = {
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  // The default converts the waypoint name `001` to the number 1.
  parseTagValue: false,
  // This also enables numeric character references, such as `&#233;`.
  htmlEntities: true,
  stopNodes: ['..extensions'],
};

export function createGpxError(message: string): RuleError {
  return new RuleError('invalid', 'invalid_gpx', message);
}

export function checkGpxSize(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTE_COUNT) throw createGpxError(TOO_LARGE_MESSAGE);
}

/** The parser accepts malformed XML, and would return a partial route for a truncated file. */
function checkWellFormed(xml: string): void {
  const result = XMLValidator.validate(xml);
  if (result === true) return;
  throw createGpxError(
    ROOT_END_PATTERN.test(xml)
      ? `This GPX file is damaged at line ${result.err.line}. Export it again.`
      : 'This GPX file is incomplete. Export or download it again.',
  );
}

/** Stops at the first point over the limit, because a long track takes seconds on a phone. */
function parseXml(xml: string): GpxElement {
  let pointCount = 0;
  const parser = new XMLParser({
    ...PARSER_OPTIONS,
    updateTag(tagName) {
      if (POINT_TAGS.has(tagName)) pointCount += 1;
      if (pointCount > MAX_ROUTE_POINT_COUNT) throw createGpxError(TOO_LARGE_MESSAGE);
      return tagName;
    },
  });
  try {
    return parser.parse(xml);
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw createGpxError('This GPX file contains XML that Dueback cannot read. Export it again.');
  }
}

/** Returns the `<gpx>` element of a complete document that is within the size limits. */
export function parseGpxDocument(text: string): GpxElement {
  checkGpxSize(new TextEncoder().encode(text).length);
  // `trim` also removes a byte order mark.
  const xml = text.trim();
  if (xml === '') throw createGpxError('This file is empty. Export or download it again.');
  if (!ROOT_START_PATTERN.test(xml)) throw createGpxError(NOT_GPX_MESSAGE);
  checkWellFormed(xml);
  const root = parseXml(xml).gpx?.[0];
  if (!root) throw createGpxError(NOT_GPX_MESSAGE);
  return root;
}
