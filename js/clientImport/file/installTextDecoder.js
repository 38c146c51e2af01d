// The phone's TextDecoder reads only UTF-8. This one adds UTF-16 and the single-byte encodings that Excel writes.
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
