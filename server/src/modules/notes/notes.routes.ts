import { defineRoute } from '../../http/route.js';
import {
  createNoteOperation,
  listNotesOperation,
  muteReportOperation,
  unmuteReportOperation,
} from './notes.schemas.js';
import { createNote, listNotes, muteReport, unmuteReport } from './notes.service.js';

export const noteRoutes = [
  defineRoute(listNotesOperation, async ({ context, user, params, query }) => ({
    status: 200,
    body: await listNotes(context, user.id, params.id, query.cursor),
  })),
  defineRoute(createNoteOperation, ({ context, user, params, body }) =>
    createNote(context, user.id, params.id, body),
  ),
  defineRoute(muteReportOperation, async ({ context, user, params }) => {
    await muteReport(context, user.id, params.id);
    return { status: 204 };
  }),
  defineRoute(unmuteReportOperation, async ({ context, user, params }) => {
    await unmuteReport(context, user.id, params.id);
    return { status: 204 };
  }),
];
