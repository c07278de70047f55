import { buffer } from 'node:stream/consumers';
import { INVOICE_UPLOAD_LIMITS } from '@cocuyo/core';
import { type Entry, fromBufferPromise } from 'yauzl';
import { InvoiceFileError } from './InvoiceFileError';

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

export type ExtractedFile = UploadedFile | { fileName: string; error: InvoiceFileError };

/** What the archives of one upload have used of the limits that they share. */
interface ZipUsage {
  entryCount: number;
  decompressedBytes: number;
}

const { decompressedBytes, xmlBytes, zipDepth, zipEntryCount } = INVOICE_UPLOAD_LIMITS;

function isZipArchive(content: Buffer): boolean {
  return content.toString('latin1', 0, 2) === 'PK';
}

/** Excludes the PDF that issuers pack beside the XML, and the metadata files that macOS adds. */
function isInvoiceEntry({ fileName }: Entry): boolean {
  return /\.(xml|zip)$/i.test(fileName) && !/(^|\/)\._/.test(fileName);
}

function assertWithinZipLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new InvoiceFileError('zip_limit_exceeded', `${name} must be at most ${limit}`);
  }
}

async function readZipEntries(archive: UploadedFile, usage: ZipUsage): Promise<UploadedFile[]> {
  const zipFile = await fromBufferPromise(archive.content);
  usage.entryCount += zipFile.entryCount;
  assertWithinZipLimit('The ZIP entry count of an upload', usage.entryCount, zipEntryCount);

  const files: UploadedFile[] = [];
  for await (const entry of zipFile.eachEntry()) {
    if (isInvoiceEntry(entry)) {
      // The declared size is reliable: yauzl fails the stream as soon as it exceeds that size.
      usage.decompressedBytes += entry.uncompressedSize;
      const limitName = 'The decompressed byte count of an upload';
      assertWithinZipLimit(limitName, usage.decompressedBytes, decompressedBytes);
      const content = await buffer(await zipFile.openReadStreamPromise(entry));
      files.push({ fileName: `${archive.fileName}/${entry.fileName}`, content });
    }
  }
  if (files.length === 0) {
    throw new InvoiceFileError('empty_zip', 'The ZIP archive contains no .xml file');
  }
  return files;
}

async function extractFile(
  file: UploadedFile,
  usage: ZipUsage,
  depth: number,
): Promise<ExtractedFile[]> {
  const { fileName, content } = file;
  if (!isZipArchive(content)) {
    const message = `An XML file must be at most ${xmlBytes} bytes, received ${content.length}`;
    return content.length > xmlBytes
      ? [{ fileName, error: new InvoiceFileError('file_too_large', message) }]
      : [file];
  }
  try {
    assertWithinZipLimit('The ZIP nesting depth', depth + 1, zipDepth);
    return await extractFiles(await readZipEntries(file, usage), usage, depth + 1);
  } catch (error) {
    if (error instanceof InvoiceFileError) {
      return [{ fileName, error }];
    }
    const message = `Invalid ZIP archive: ${(error as Error).message}`;
    return [{ fileName, error: new InvoiceFileError('invalid_zip', message) }];
  }
}

async function extractFiles(
  files: UploadedFile[],
  usage: ZipUsage,
  depth: number,
): Promise<ExtractedFile[]> {
  const extractedFiles: ExtractedFile[] = [];
  for (const file of files) {
    extractedFiles.push(...(await extractFile(file, usage, depth)));
  }
  return extractedFiles;
}

/** Replaces each ZIP archive in `files` with its XML files, within `INVOICE_UPLOAD_LIMITS`. */
export function extractInvoiceFiles(files: UploadedFile[]): Promise<ExtractedFile[]> {
  return extractFiles(files, { entryCount: 0, decompressedBytes: 0 }, 0);
}
