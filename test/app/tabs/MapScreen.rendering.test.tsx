import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';
import * as apiService from '@/services/api';
import { offsetCoordinate } from '@/utils/geo';
import { createLostPet, createReport, toPin } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { DEMO_POSITION } from '../../../dev/fakes';
import {
  emitMapEvent,
  panMap,
  queryMarkers,
  renderMapScreen,
  waitUntilLive,
} from '../../../dev/testing/map-screen';

const mockRenderedRowIds = new Set();
const renderedMarkerIds = new Set();

jest.mock('@/components/cards/ReportCard', () => {
  const { Profiler: RowProfiler } = jest.requireActual('react');
  const { ReportCard } = jest.requireActual('@/components/cards/ReportCard');
  return {
    ReportCard: (props) => (
      <RowProfiler id={props.report.id} onRender={(id) => mockRenderedRowIds.add(id)}>
        <ReportCard {...props} />
      </RowProfiler>
    ),
  };
});

let services;

function createItems(createItem, count) {
  return Array.from({ length: count }, (_, index) =>
    createItem(offsetCoordinate(DEMO_POSITION, 100 + (index * 500) / count)),
  );
}

async function renderProfiledMap() {
  const { PinMarker } = services.adapters.map;
  services.adapters.map.PinMarker = function ProfiledPinMarker(props) {
    return (
      <Profiler id={props.coordinate.id} onRender={(id) => renderedMarkerIds.add(id)}>
        <PinMarker {...props} />
      </Profiler>
    );
  };
  await renderMapScreen(services.adapters);
  await waitUntilLive();
  renderedMarkerIds.clear();
  mockRenderedRowIds.clear();
}

beforeEach(async () => {
  services = await startTestServices();
  await services.signInAs();
});

afterEach(() => services.stop());

describe('a stream event', () => {
  it('re-renders one marker and one row for a changed report', async () => {
    const { api } = services;
    api.state.reports = createItems(createReport, 5);
    await renderProfiledMap();
    const report = Object.assign(api.state.reports[2], {
      need: 'adoption',
      description: 'Edited text',
    });

    await emitMapEvent(api, { event: 'pin_upserted', data: toPin(report) });
    await screen.findByText('Edited text');

    expect([[...renderedMarkerIds], [...mockRenderedRowIds]]).toEqual([[report.id], [report.id]]);
  });

  it('renders one marker and one row for a new nearest report', async () => {
    const { api } = services;
    api.state.reports = createItems(createReport, 5);
    await renderProfiledMap();
    const report = createReport({ description: 'Newly reported' });
    api.state.reports.unshift(report);

    await emitMapEvent(api, { event: 'pin_upserted', data: toPin(report) });
    await screen.findByText('Newly reported');

    expect([[...renderedMarkerIds], [...mockRenderedRowIds]]).toEqual([[report.id], [report.id]]);
  });

  it('never mounts more than 200 markers', async () => {
    const { api } = services;
    api.state.reports = createItems(createReport, 150);
    api.state.lostPets = createItems(createLostPet, 50);
    await renderProfiledMap();
    const refetch = api.holdNext('get', '/reports');

    await emitMapEvent(api, { event: 'pin_upserted', data: toPin(createReport()) });
    await refetch.arrived;

    expect(queryMarkers()).toHaveLength(200);
  });
});

describe('panning', () => {
  it('keeps the pins mounted while the next viewport loads', async () => {
    const { api } = services;
    api.state.reports = createItems(createReport, 5);
    await renderProfiledMap();
    const request = api.holdNext('get', '/reports');

    panMap(offsetCoordinate(DEMO_POSITION, 200));
    await request.arrived;
    expect(queryMarkers()).toHaveLength(5);
    request.release();
    await waitUntilLive();

    expect([...renderedMarkerIds]).toEqual([]);
  });

  it("cancels the previous viewport's request", async () => {
    const { api } = services;
    await renderProfiledMap();
    const requestApi = jest.spyOn(apiService, 'requestApi');
    const request = api.holdNext('get', '/reports');
    panMap(offsetCoordinate(DEMO_POSITION, 200));
    await request.arrived;
    const { signal } = requestApi.mock.calls.findLast(([, path]) => path === '/reports')[2];

    panMap(offsetCoordinate(DEMO_POSITION, 400));

    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

describe('the list', () => {
  it('mounts only the rows near the viewport out of 1,000', async () => {
    const { api } = services;
    api.state.reports = createItems(createReport, 1000);
    api.handle('get', '/reports', () => ({ pins: [], clusters: [] }));

    await renderProfiledMap();

    expect(screen.getByText('1,000 animals need help')).toBeOnTheScreen();
    expect(screen.getAllByText(api.state.reports[0].description).length).toBeLessThan(30);
  });

  it('loads thumbnails', async () => {
    const report = createReport();
    services.api.state.reports = [report];

    await renderProfiledMap();

    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
    expect(uris).toEqual([services.api.baseUrl + report.photos[0].thumbnail_url]);
  });
});
