import { act, render, screen } from '@testing-library/react-native';
import '@/locales/i18n';
import { createReport } from '../../../../dev/fake-api';
import * as statusCard from '@/components/detail/StatusCard';
import { ReportStatusCard } from '@/components/report/ReportStatusCard';

const HELPED_WINDOW_MS = 15 * 60_000;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function renderHelpedReport(helpedAt = Date.now()) {
  const report = createReport({
    status: 'helped',
    helped_at: new Date(helpedAt).toISOString(),
    expires_at: new Date(helpedAt + HELPED_WINDOW_MS).toISOString(),
  });
  render(<ReportStatusCard report={report} ownClaim={undefined} />);
}

it('re-renders only the countdown on each tick', () => {
  const renderStatusCard = jest.spyOn(statusCard, 'StatusCard');
  renderHelpedReport();

  act(() => jest.advanceTimersByTime(8000));

  expect(screen.getByRole('timer')).toHaveTextContent('Leaves the map in 14:52');
  expect(renderStatusCard).toHaveBeenCalledTimes(1);
});

it("starts at 15:00 when the phone's clock is behind", () => {
  renderHelpedReport(Date.now() + 2000);

  expect(screen.getByRole('timer')).toHaveTextContent('Leaves the map in 15:00');
});

it('replaces the countdown at its end without a request', () => {
  renderHelpedReport();

  act(() => jest.advanceTimersByTime(HELPED_WINDOW_MS));

  expect(screen.getByText(/It has left the map/)).toBeOnTheScreen();
});
