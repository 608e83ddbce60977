import { containsPosition, type Bbox } from '../modules/map/bbox.js';
import type { MapItemKind } from '../modules/map/map.schemas.js';
import type { ItemChangedEvent } from './events.js';
import { createFrame } from './sse.js';

export type StreamTopic =
  { type: 'map'; bbox: Bbox } | { type: MapItemKind; id: string } | { type: 'notifications' };

/** Returns a function that gives the frame for a topic, or nothing if `event` is outside it. */
export function createFrameSelector(
  event: ItemChangedEvent,
): (topic: StreamTopic) => Buffer | undefined {
  const { kind, id, pin, positions } = event;
  const upsertFrame = pin ? createFrame('pin_upserted', pin) : undefined;
  const removalFrame = createFrame('pin_removed', { id, kind });
  const detailFrame = createFrame(`${kind}_changed`);

  return (topic) => {
    if (topic.type !== 'map')
      return topic.type === kind && topic.id === id ? detailFrame : undefined;
    if (pin && containsPosition(topic.bbox, pin)) return upsertFrame;
    const wasInBbox = positions.some((position) => containsPosition(topic.bbox, position));
    return wasInBbox ? removalFrame : undefined;
  };
}
