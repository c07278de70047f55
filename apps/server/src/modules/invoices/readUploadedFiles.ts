import { ApiError, INVOICE_UPLOAD_LIMITS, MEGABYTE } from '@cocuyo/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { UploadedFile } from './parsing/extractInvoiceFiles';

const { fileCount, requestBytes } = INVOICE_UPLOAD_LIMITS;

export const UPLOAD_FORMAT_DESCRIPTION = `multipart/form-data with 1 to ${fileCount} XML or ZIP files of at most ${requestBytes / MEGABYTE} MB in total`;

function createUploadError(code: 'payload_too_large' | 'malformed_request'): ApiError {
  return new ApiError(code, { message: `The body must be ${UPLOAD_FORMAT_DESCRIPTION}` });
}

/** Reads every file before any is imported, so that an oversized request changes nothing. */
export async function readUploadedFiles(request: FastifyRequest): Promise<UploadedFile[]> {
  const files: UploadedFile[] = [];
  let byteCount = 0;
  try {
    const limits = { files: fileCount, fileSize: requestBytes, fields: 10 };
    for await (const part of request.files({ limits })) {
      const content = await part.toBuffer();
      byteCount += content.length;
      if (byteCount > requestBytes) {
        throw createUploadError('payload_too_large');
      }
      files.push({ fileName: part.filename || part.fieldname, content });
    }
  } catch (error) {
    const isTooLarge = (error as FastifyError).statusCode === 413;
    throw createUploadError(isTooLarge ? 'payload_too_large' : 'malformed_request');
  }
  if (files.length === 0) {
    throw createUploadError('malformed_request');
  }
  return files;
}
