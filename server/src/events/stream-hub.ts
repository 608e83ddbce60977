import type { ServerResponse } from 'node:http';
import { MINUTE_MS, type Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import { ProblemError } from '../http/problem.js';
import type { Logger } from '../logger.js';
import type { BusEvent, EventBus } from './event-bus.js';
import type { ItemChangedEvent, PushEvent } from './events.js';
import { createFrame, endEventStream, startEventStream, writeFrame } from './sse.js';
import { createFrameSelector, type StreamTopic } from './stream-topics.js';
import { loadBlockedIdsBySession } from './stream-viewers.js';

const MAX_STREAMS_PER_USER = 10;
/** A younger stream is taken to be in use; replacing it would only make its client reconnect. */
const MIN_REPLACEABLE_AGE_MS = MINUTE_MS;

const RESYNC_FRAME = createFrame('resync');

interface Viewer {
  id: string;
  sessionId: string;
}

interface Stream {
  response: ServerResponse;
  viewer: Viewer;
  topic: StreamTopic;
  openedAtMs: number;
  /** `null` while the blocks are loading. Item events are dropped then; `resync` replaces them. */
  blockedIds: string[] | null;
  /** Identifies the latest load, so that a slower, older one cannot overwrite it. */
  loadId: number;
}

/** Routes the events of the bus to the SSE streams of this process. */
export class StreamHub {
  private readonly streamsByUserId = new Map<string, Set<Stream>>();
  private readonly itemStreams = new Set<Stream>();
  private lastLoadId = 0;
  private isClosed = false;

  constructor(
    private readonly dependencies: {
      database: Database;
      eventBus: EventBus;
      clock: Clock;
      logger: Logger;
    },
  ) {
    dependencies.eventBus.subscribe((event) => {
      this.handleEvent(event);
    });
  }

  /** The headers are sent once the stream receives events, so a fetch after them misses nothing. */
  async openStream(response: ServerResponse, viewer: Viewer, topic: StreamTopic): Promise<void> {
    if (this.isClosed) throw new ProblemError('service_unavailable', 'the server is stopping');
    // A client that left during authentication emits no further 'close' event.
    if (response.destroyed) return;
    const openedAtMs = this.dependencies.clock.now().getTime();
    this.enforceStreamLimit(viewer, openedAtMs);
    const stream: Stream = { response, viewer, topic, openedAtMs, blockedIds: null, loadId: 0 };
    const userStreams = this.streamsByUserId.get(viewer.id) ?? new Set();
    this.streamsByUserId.set(viewer.id, userStreams.add(stream));
    if (topic.type !== 'notifications') this.itemStreams.add(stream);
    response.on('close', () => {
      this.removeStream(stream);
    });
    await this.synchronizeStreams([stream]);
  }

  closeAll(): void {
    this.isClosed = true;
    for (const stream of this.listStreams()) this.closeStream(stream);
  }

  /**
   * A phone that changes networks leaves half-open connections, which TCP reports only after many
   * minutes. At the limit, a new stream therefore replaces the oldest one of its session.
   */
  private enforceStreamLimit(viewer: Viewer, nowMs: number): void {
    const streams = this.listStreams(viewer.id);
    if (streams.length < MAX_STREAMS_PER_USER) return;
    const oldestStream = streams.find((stream) => stream.viewer.sessionId === viewer.sessionId);
    if (!oldestStream || nowMs - oldestStream.openedAtMs < MIN_REPLACEABLE_AGE_MS) {
      throw new ProblemError('rate_limited', `more than ${MAX_STREAMS_PER_USER} open streams`, {
        retryAfterSeconds: 15,
      });
    }
    this.removeStream(oldestStream);
    oldestStream.response.destroy();
  }

  private listStreams(userId?: string): Stream[] {
    if (userId !== undefined) return [...(this.streamsByUserId.get(userId) ?? [])];
    return [...this.streamsByUserId.values()].flatMap((streams) => [...streams]);
  }

  private removeStream(stream: Stream): void {
    stream.loadId = -1;
    this.itemStreams.delete(stream);
    const userStreams = this.streamsByUserId.get(stream.viewer.id);
    userStreams?.delete(stream);
    if (userStreams?.size === 0) this.streamsByUserId.delete(stream.viewer.id);
  }

  private closeStream(stream: Stream): void {
    this.removeStream(stream);
    endEventStream(stream.response);
  }

  private handleEvent(event: BusEvent): void {
    if (event.type === 'item_changed') this.sendItemEvent(event);
    else if (event.type === 'push') this.sendPushEvent(event);
    else if (event.type === 'account_changed')
      void this.synchronizeStreams(this.listStreams(event.userId));
    else void this.synchronizeStreams(this.listStreams());
  }

  private sendItemEvent(event: ItemChangedEvent): void {
    const selectFrame = createFrameSelector(event);
    for (const { response, topic, blockedIds } of this.itemStreams) {
      const frame = selectFrame(topic);
      if (frame && blockedIds && !blockedIds.includes(event.ownerId)) writeFrame(response, frame);
    }
  }

  private sendPushEvent({ userIds, message }: PushEvent): void {
    const frame = createFrame('notification', message);
    for (const { response, topic } of userIds.flatMap((userId) => this.listStreams(userId))) {
      if (topic.type === 'notifications' && response.headersSent) writeFrame(response, frame);
    }
  }

  /** Reloads the viewers' sessions and blocks, then starts, resyncs or closes each stream. */
  private async synchronizeStreams(streams: Stream[]): Promise<void> {
    if (streams.length === 0) return;
    const loadId = ++this.lastLoadId;
    for (const stream of streams) {
      stream.loadId = loadId;
      stream.blockedIds = null;
    }
    const blockedIdsBySession = await loadBlockedIdsBySession(
      this.dependencies.database,
      streams.map((stream) => stream.viewer.sessionId),
    ).catch((error: unknown) => {
      // The streams close, and their clients reconnect through authentication.
      this.dependencies.logger.warn({ err: error }, 'loading stream viewers failed');
      return undefined;
    });

    for (const stream of streams.filter((candidate) => candidate.loadId === loadId)) {
      stream.blockedIds = blockedIdsBySession?.get(stream.viewer.sessionId) ?? null;
      if (!stream.blockedIds) this.closeStream(stream);
      else if (stream.response.headersSent) writeFrame(stream.response, RESYNC_FRAME);
      else startEventStream(stream.response);
    }
  }
}
