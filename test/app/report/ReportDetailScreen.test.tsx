import { screen, waitFor } from '@testing-library/react-native';
import { writeOfflineEntry } from '@/services/offline-cache';
import { queryClient } from '@/services/query-client';
import { queryKeys } from '@/services/query-keys';
import { createList, createReport, FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import {
  createClaim,
  emitItemChange,
  findButton,
  pressButton,
} from '../../../dev/testing/detail-support';
import { renderScreen } from '../../../dev/testing/render';
import { ReportDetailScreen } from '../../../app/report/ReportDetailScreen';

let api, adapters, stop, user, report;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, adapters, stop } = services);
  user = await services.signInAs();
  report = createReport();
  api.state.reports.push(report);
  api.handle('get', '/reports/{id}/notes', () => createList([]));
});

afterEach(() => stop());

function renderDetail(changes = {}) {
  Object.assign(report, changes);
  const params = { reportId: report.id };
  return renderScreen(ReportDetailScreen, { adapters, name: 'ReportDetail', params });
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('loading', () => {
  it('shows the cached card before the report has loaded', async () => {
    const pages = [createList([{ ...report, description: 'Text of the card' }])];
    queryClient.setQueryData(queryKeys.mapItems({ bbox: 'any' }), { pages, pageParams: [] });
    api.holdNext('get', '/reports/{id}');

    await renderDetail();

    expect(screen.getByRole('heading', { name: 'Text of the card' })).toBeOnTheScreen();
  });

  it('shows the stored card and the stored hotline while offline', async () => {
    await writeOfflineEntry('mapItems', createList([{ ...report, is_emergency: true }]), 1);
    await writeOfflineEntry('hotline', { name: null, phone: '911' }, 1);
    api.isReachable = false;

    await renderDetail();

    expect(await findButton('Call hotline · 911')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    api.isReachable = false;
    await renderDetail();
    await findButton('Retry');
    api.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText(report.description)).toBeOnTheScreen();
  });

  it('says that a report behind a notification is gone', async () => {
    api.state.reports = [];

    await renderDetail();

    expect(await screen.findByText('This report is no longer available')).toBeOnTheScreen();
  });
});

describe('live changes', () => {
  it('shows an edit with its marker', async () => {
    await renderDetail();
    await screen.findByText(report.description);

    report.edited_at = report.created_at;
    await emitItemChange(api, 'report');

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  it('removes the content of a report that is no longer readable', async () => {
    await renderDetail();
    await screen.findByText(report.description);

    api.state.reports = [];
    await emitItemChange(api, 'report');

    await screen.findByText('This report is no longer available');
    expect(screen.queryByText(report.description)).toBeNull();
  });
});

describe('a volunteer', () => {
  it('gets no hotline unless the report is an emergency', async () => {
    await renderDetail();

    await findButton('I helped');
    expect(queryButton(/Call hotline/)).toBeNull();
  });

  it("gets none of the owner's actions", async () => {
    await renderDetail();

    await findButton('I helped');
    expect(queryButton(/Edit|Withdraw/)).toBeNull();
  });

  it('opens directions to the report', async () => {
    await renderDetail();

    await pressButton('Directions');

    expect(adapters.device.getState().openedUrls).toEqual([
      expect.stringContaining('-34.906000,-56.176000'),
    ]);
  });

  it.each([
    ['pending', /Waiting for Mateo/],
    ['expired', /Your request expired/],
    ['rejected', /Your help was not confirmed/],
  ])('sees their %s claim', async (state, text) => {
    await renderDetail({ claims: [createClaim({ helper: user, state })] });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('cannot claim again after a rejection', async () => {
    await renderDetail({ claims: [createClaim({ helper: user, state: 'rejected' })] });

    await findButton('Directions');
    expect(queryButton('I helped')).toBeNull();
  });

  it.each([
    ['Report abuse', () => ({ targetType: 'report', targetId: report.id })],
    ['Report user', () => ({ targetType: 'user', targetId: report.owner.id })],
  ])('opens the form for "%s"', async (label, getParams) => {
    const { navigationActions } = await renderDetail();
    await pressButton('More options');

    await pressButton(label);

    const payload = { name: 'ReportAbuse', params: getParams() };
    await waitFor(() => expect(navigationActions).toMatchObject([{ payload }]));
  });

  it('leaves the report after blocking its owner', async () => {
    api.handle('post', '/blocks', ({ body }) => body);
    const { navigationActions } = await renderDetail();
    await pressButton('More options');
    await pressButton('Block user');

    await pressButton('Block');

    await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]));
    expect(api.getRequests('post', '/blocks')[0].body).toEqual({ blocked_id: report.owner.id });
  });
});

describe('the owner', () => {
  it('cannot claim help or join the responders', async () => {
    await renderDetail({ owner: user });

    await findButton('Edit');
    expect(queryButton(/I helped|On my way/)).toBeNull();
  });

  it('withdraws the report after confirming', async () => {
    api.handle('post', '/reports/{id}/withdraw', () =>
      Object.assign(report, { status: 'withdrawn' }),
    );
    await renderDetail({ owner: user });
    await pressButton('Withdraw');

    await pressButton('Withdraw report');

    expect(await screen.findByText('This report was withdrawn')).toBeOnTheScreen();
  });

  it('rejects a claim after confirming', async () => {
    const claim = createClaim({ report_id: report.id });
    api.handle('post', '/claims/{id}/reject', () => Object.assign(claim, { state: 'rejected' }));
    await renderDetail({ owner: user, claims: [claim] });
    await pressButton("Reject Bruno's help");

    await pressButton('Reject request');

    await waitFor(() => expect(screen.queryByText('Bruno says they helped')).toBeNull());
  });

  it('is told when an approval is refused', async () => {
    api.handle('post', '/claims/{id}/approve', () => {
      throw new FakeProblem(409, 'invalid_state');
    });
    await renderDetail({ owner: user, claims: [createClaim({ report_id: report.id })] });

    await pressButton("Approve Bruno's help");

    expect(await screen.findByText(/This has changed in the meantime/)).toBeOnTheScreen();
  });

  it('can reopen a helped report that has closed', async () => {
    await renderDetail({ owner: user, status: 'closed', helped_at: report.created_at });

    expect(await findButton('Still needs help')).toBeOnTheScreen();
  });

  it.each([
    ['closed', 'Closed after 14 quiet days'],
    ['hidden', 'Hidden by a moderator'],
  ])('gets no action on a %s report', async (status, title) => {
    await renderDetail({ owner: user, status });

    await screen.findByText(title);
    expect(queryButton(/Still needs help|Edit|Withdraw/)).toBeNull();
  });
});
