import { defineRoute } from '../../http/route.js';
import { reopenReportOperation, withdrawReportOperation } from '../reports/reports.schemas.js';
import { getReport } from '../reports/reports.service.js';
import { reopenReport, withdrawReport } from './report-lifecycle.service.js';

export const reportLifecycleRoutes = [
  defineRoute(withdrawReportOperation, async ({ context, user, params }) => {
    await withdrawReport(context, user.id, params.id);
    return { status: 200, body: await getReport(context, user.id, params.id) };
  }),
  defineRoute(reopenReportOperation, async ({ context, user, params }) => {
    await reopenReport(context, user.id, params.id);
    return { status: 200, body: await getReport(context, user.id, params.id) };
  }),
];
