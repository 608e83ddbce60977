import { defineRoute } from '../../http/route.js';
import { requireReport } from './reports.repository.js';
import {
  createReportOperation,
  getReportOperation,
  listMyReportsOperation,
  streamReportOperation,
  updateReportOperation,
} from './reports.schemas.js';
import { createReport, getReport, listOwnReports, updateReport } from './reports.service.js';

export const reportRoutes = [
  defineRoute(createReportOperation, ({ context, user, body }) =>
    createReport(context, user.id, body),
  ),

  defineRoute(getReportOperation, async ({ context, user, params }) => ({
    status: 200,
    body: await getReport(context, user.id, params.id),
  })),

  defineRoute(updateReportOperation, async ({ context, user, params, body }) => ({
    status: 200,
    body: await updateReport(context, user.id, params.id, body),
  })),

  defineRoute(listMyReportsOperation, async ({ context, user, query }) => ({
    status: 200,
    body: await listOwnReports(context, user.id, query.cursor),
  })),

  defineRoute(streamReportOperation, async ({ context, user, params, response }) => {
    await requireReport(context.database, params.id, user.id, context.clock.now());
    await context.streamHub.openStream(response, user, { type: 'report', id: params.id });
  }),
];
