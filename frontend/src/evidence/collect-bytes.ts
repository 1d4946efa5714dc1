import { concatBytes } from '../crypto/bytes';

/** For content that is known to be small: a written entry or a thumbnail. */
export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return concatBytes(parts);
}
