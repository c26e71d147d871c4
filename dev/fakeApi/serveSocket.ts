import type { WebSocket } from 'ws';
import { z } from 'zod';
import { convertToHttpError } from './errors';
import type { FakeDatabase } from './FakeDatabase';

// An application close code is this plus the matching HTTP status.
const CLOSE_CODE_BASE = 4000;

const greetingSchema = z.object({ token: z.string(), revision: z.int().nullish() });

/** Waits for the greeting, then reports the school's revisions until access ends. */
export function serveSocket(socket: WebSocket, database: FakeDatabase): void {
  socket.once('message', message => {
    const greeting = greetingSchema.parse(JSON.parse(String(message)));
    let sentRevision = greeting.revision;
    let isUpdateScheduled = false;

    function sendUpdate(): void {
      isUpdateScheduled = false;
      try {
        const { revision } = database.authenticateMember(greeting.token).school;
        if (revision > (sentRevision ?? revision)) {
          socket.send(JSON.stringify({ event: 'record.changed', revision }));
        }
        sentRevision = revision;
      } catch (error) {
        const { status, body } = convertToHttpError(error);
        socket.close(CLOSE_CODE_BASE + status, body.code);
      }
    }

    // Deferring gives one event for all the writes of a request, as a commit does.
    function scheduleUpdate(): void {
      if (!isUpdateScheduled) {
        isUpdateScheduled = true;
        queueMicrotask(sendUpdate);
      }
    }

    database.on('change', scheduleUpdate);
    socket.once('close', () => database.off('change', scheduleUpdate));
    sendUpdate();
  });
}
