import { screen } from '@testing-library/react-native';

import { createLostPet, createReport } from '../../../../dev/fake-api';
import { createFakeAdapters } from '../../../../dev/fakes';
import { renderWithProviders } from '../../../../dev/testing/render';
import { LostPetCard, ReportCard } from '@/components/cards/index';

const addMinutesToNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

function renderReportCard(fields) {
  const report = createReport({
    description: 'Cat with a hurt leg',
    need: 'health',
    observed_at: addMinutesToNow(-4),
    photos: [],
    ...fields,
  });
  return renderWithProviders(
    <ReportCard report={report} onPress={jest.fn()} />,
    createFakeAdapters(),
  );
}

it('speaks everything that an emergency card shows', async () => {
  await renderReportCard({
    is_emergency: true,
    note_count: 3,
    responders: [{ id: '1', first_name: 'Mateo' }],
  });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Emergency, Health, Cat with a hurt leg, 4 min ago, 3 notes, Mateo is on the way',
  );
});

it('replaces the emergency tag with the time left once a report is helped', async () => {
  await renderReportCard({ is_emergency: true, status: 'helped', expires_at: addMinutesToNow(12) });

  expect(screen.getByText('Helped · 12 min left')).toBeOnTheScreen();
  expect(screen.queryByText('Emergency')).toBeNull();
});

it('tags a closed notice as found when the pet was found', async () => {
  const lostPet = createLostPet({ status: 'closed', was_found: true, photos: [] });

  await renderWithProviders(<LostPetCard lostPet={lostPet} />, createFakeAdapters());

  expect(screen.getByText('Found')).toBeOnTheScreen();
});
