import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, Pressable, TextInput, View } from 'react-native';

import { queryClient } from '@/services/query-client';
import {
  requestConfirmation,
  showActionSheet,
  showSnackbar,
  useOverlayStore,
} from '@/stores/overlay.store';
import { updatePreferences } from '@/stores/preferences.store';

import { createUser } from '../../dev/fake-api';
import { startTestServices } from '../../dev/fake-api/test-setup';
import { renderWithProviders } from '../../dev/testing/render';
import { completeFieldsStep, pressControl } from '../../dev/testing/render-form';
import { addSampleContent } from '../../dev/testing/sample-content';
import { RootNavigator } from '../../app/navigation/RootNavigator';

const listRoutes = (stage, names) => names.map((name) => ({ stage, name }));
const getReportParams = ({ report }) => ({ reportId: report.id });
const getOwnReportParams = ({ ownReport }) => ({ reportId: ownReport.id });
const getLostPetParams = ({ lostPet }) => ({ lostPetId: lostPet.id });
const getOwnLostPetParams = ({ ownLostPet }) => ({ lostPetId: ownLostPet.id });

const ROUTES = [
  ...listRoutes('signedOut', ['SignIn', 'SignUp', 'ForgotPassword']),
  { stage: 'signedOut', name: 'ResetPassword', getParams: () => ({ email: 'ana@example.com' }) },
  { stage: 'suspended', name: 'Suspended' },
  { stage: 'location', name: 'LocationPermission' },
  { stage: 'notifications', name: 'NotificationPermission' },
  ...['Map', 'Help', 'Leaderboard', 'Profile'].map((tab) => ({
    name: 'Tabs',
    variant: tab,
    getParams: () => ({ screen: tab }),
  })),
  { name: 'ReportDetail', getParams: getReportParams },
  { name: 'ReportDetail', variant: 'as owner', getParams: getOwnReportParams },
  { name: 'EditReport', getParams: getOwnReportParams },
  { name: 'AddToReport', getParams: getReportParams },
  { name: 'HelpProof', getParams: getReportParams },
  { name: 'PhotoViewer', getParams: ({ report }) => ({ photos: report.photos, index: 0 }) },
  { name: 'LostPetDetail', getParams: getLostPetParams },
  { name: 'LostPetDetail', variant: 'as owner', getParams: getOwnLostPetParams },
  { name: 'EditLostPet', getParams: getOwnLostPetParams },
  { name: 'NewSighting', getParams: getLostPetParams },
  {
    name: 'ReportAbuse',
    getParams: ({ report }) => ({ targetType: 'report', targetId: report.id }),
  },
  ...listRoutes('active', [
    'NewReport',
    'NewLostPet',
    'CityPicker',
    'Inbox',
    'MyReports',
    'Moderation',
  ]),
  ...listRoutes('active', ['AlertPreferences', 'EditName', 'BlockedUsers', 'ChangePassword']),
  ...listRoutes('active', ['DeleteAccount', 'About', 'CommunityRules', 'Privacy']),
].map((route) => ({ stage: 'active', variant: '', ...route }));

const navigationRef = createNavigationContainerRef();
let services;

beforeEach(async () => {
  services = await startTestServices();
  useOverlayStore.setState(useOverlayStore.getInitialState());
});
afterEach(() => services.stop());

async function renderRoute({ stage, name, getParams }) {
  const user = createUser({ role: 'moderator', suspended: stage === 'suspended' });
  const content = addSampleContent(services.api, user);
  if (stage !== 'signedOut') await services.signInAs(user);
  if (stage === 'location' || stage === 'notifications')
    updatePreferences({ onboardingStep: stage });

  await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <RootNavigator />
    </NavigationContainer>,
    services.adapters,
  );
  await act(async () => navigationRef.reset({ routes: [{ name, params: getParams?.(content) }] }));
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toEqual([]);
  });
}

const hasLabel = ({ props }) => Boolean(props['aria-label'] ?? props.accessibilityLabel);
const hasRole = ({ props }) => Boolean(props.role ?? props.accessibilityRole);
const isInsideLabelledElement = (element) =>
  element !== null &&
  ((element.props.accessible && hasLabel(element)) || isInsideLabelledElement(element.parent));

/** Lists the pressables, inputs and photos that a screen reader reaches without a label or role. */
function listUnlabelledElements() {
  const findHosts = (predicate) =>
    screen.UNSAFE_root.findAll((element) => typeof element.type === 'string' && predicate(element));
  const pressables = findHosts(({ type, props }) => type !== 'TextInput' && props.onClick);
  const inputs = findHosts(({ type }) => type === 'TextInput');
  const photos = findHosts(({ type }) => type.includes('ExpoImage'));

  return [
    ...pressables.filter((element) => !hasLabel(element) || !hasRole(element)),
    ...inputs.filter((element) => !hasLabel(element)),
    ...photos.filter((element) => !isInsideLabelledElement(element)),
  ]
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ type, props }) => `${type} with props ${Object.keys(props).join(', ')}`);
}

it.each(ROUTES)('labels every control and photo on $name $variant', async (route) => {
  await renderRoute(route);

  expect(navigationRef.getRootState().routes).toMatchObject([{ name: route.name }]);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(listUnlabelledElements()).toEqual([]);
});

it.each([...new Set(ROUTES.map(({ stage }) => stage))])(
  'covers every route of the stage %s',
  async (stage) => {
    await renderRoute(ROUTES.find((route) => route.stage === stage));

    expect(ROUTES.map(({ name }) => name)).toEqual(
      expect.arrayContaining(navigationRef.getRootState().routeNames),
    );
  },
);

describe('New Report after its first step', () => {
  beforeEach(async () => {
    await renderRoute({ stage: 'active', name: 'NewReport' });
    await pressControl('Camera');
  });

  it('labels every control of the fields step', async () => {
    await pressControl('Next');
    await screen.findByLabelText('Description');

    expect(listUnlabelledElements()).toEqual([]);
  });

  it('labels every control of the location step', async () => {
    await completeFieldsStep();
    await pressControl('Move the pin with arrows');

    expect(listUnlabelledElements()).toEqual([]);
  });

  it('labels every control of the result', async () => {
    await completeFieldsStep();
    await screen.findByLabelText('Your pin');
    await pressControl('Send');
    await screen.findByText('Report sent');

    expect(listUnlabelledElements()).toEqual([]);
  });
});

const SAMPLE_ACTION = { label: 'Share', icon: 'share', onPress: jest.fn() };

it.each([
  [
    'confirmation',
    () => requestConfirmation({ title: 'Sample', message: '', confirmLabel: 'Yes' }),
  ],
  ['action sheet', () => showActionSheet({ title: 'Sample', actions: [SAMPLE_ACTION] })],
  ['snackbar', () => showSnackbar('Sample', SAMPLE_ACTION)],
])('labels every control of the %s', async (_name, openOverlay) => {
  await renderWithProviders(<View />, services.adapters);

  await act(async () => void openOverlay());

  expect(screen.getByText('Sample')).toBeOnTheScreen();
  expect(listUnlabelledElements()).toEqual([]);
});

it('announces nothing from a covered screen', async () => {
  await renderRoute({ stage: 'active', name: 'BlockedUsers' });
  await act(async () => navigationRef.navigate('EditName'));
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  services.api.isReachable = false;

  await act(() => queryClient.refetchQueries());

  await screen.findByText(/Showing/, { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

it('detects an unlabelled pressable, input and photo', async () => {
  await renderWithProviders(
    <View>
      <Pressable role="button" onPress={jest.fn()} />
      <TextInput />
      <Image source={{ uri: 'file:///a.jpg' }} />
    </View>,
    services.adapters,
  );

  expect(listUnlabelledElements()).toHaveLength(3);
});
