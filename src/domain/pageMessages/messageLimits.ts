import { countUtf8Bytes } from 'src/domain/countUtf8Bytes';

export const MAX_MESSAGE_BYTES = 64 * 1024;
export const MAX_ARTICLE_MESSAGE_BYTES = 5 * 1024 * 1024;

/** Compares the length first, so that an oversized `data` is never encoded. */
export function isWithinByteLimit(data: string, maxByteCount: number): boolean {
  return data.length <= maxByteCount && countUtf8Bytes(data) <= maxByteCount;
}
