import {Buffer} from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_RADIUS_BYTES = 65536;

// chardet takes seconds on a large file without a JIT. Encodings differ only outside ASCII, so it reads that part.
function selectSample(bytes) {
  const centerIndex = bytes.findIndex(byte => byte > 0x7f);
  return bytes.subarray(Math.max(centerIndex - SAMPLE_RADIUS_BYTES, 0), centerIndex + SAMPLE_RADIUS_BYTES);
}

/**
 * @param {Uint8Array} bytes Text in any common encoding.
 * @returns {string}
 */
export function decodeText(bytes) {
  return iconv.decode(Buffer.from(bytes), chardet.detect(selectSample(bytes)));
}
