// The child process of resize-process.ts: it answers one message and exits.
import { once } from 'node:events';
import { FULL_EDGE_PIXELS, resizePhoto, type PhotoSource } from './resize-photo.js';

const [source] = (await once(process, 'message')) as [PhotoSource];
process.send?.({ content: await resizePhoto(source, FULL_EDGE_PIXELS) });
