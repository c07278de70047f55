import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { InvoiceFileError } from './InvoiceFileError';

/** The text of a leaf element, or the child elements by local name. */
export type XmlElement = string | { [localName: string]: XmlElement[] };

const MAX_ELEMENT_DEPTH = 40;

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  isArray: () => true,
  jPath: false,
  maxNestedTags: MAX_ELEMENT_DEPTH,
  // The default decoder leaves numeric references such as `&#241;` as they are.
  entityDecoder: new EntityDecoder({ numericAllowed: true }),
});

/** Parses a well-formed document that has no DOCTYPE, and returns its root element. */
export function parseXmlDocument(xml: string): { rootName: string; root: XmlElement } {
  if (/<!DOCTYPE/i.test(xml)) {
    throw new InvoiceFileError('doctype_not_allowed', 'XML must not contain a DOCTYPE');
  }
  try {
    // `trim` also removes the byte order mark of an embedded document.
    const trimmedXml = xml.trim();
    SyntaxValidator.validate(trimmedXml, { multipleRoots: false });
    const document: Record<string, XmlElement[]> = xmlParser.parse(trimmedXml);
    const [rootName = ''] = Object.keys(document);
    return { rootName, root: document[rootName]?.[0] ?? '' };
  } catch (error) {
    const { line, message } = error as Error & { line?: number };
    const location = line ? ` at line ${line}` : '';
    throw new InvoiceFileError('invalid_xml', `Invalid XML${location}: ${message}`, { line });
  }
}

/** Returns the descendants of `element` at `path`, such as `TaxTotal/TaxSubtotal`. */
export function findElements(element: XmlElement, path: string): XmlElement[] {
  let elements = [element];
  for (const name of path.split('/')) {
    elements = elements.flatMap((parent) =>
      typeof parent === 'string' ? [] : (parent[name] ?? []),
    );
  }
  return elements;
}

/** Returns the first non-empty text at any of `paths`, or an empty string. */
export function findText(element: XmlElement, ...paths: string[]): string {
  const texts = paths
    .flatMap((path) => findElements(element, path))
    .filter((candidate) => typeof candidate === 'string');
  return texts.map((text) => text.trim()).find(Boolean) ?? '';
}
