import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildService, buildShelter, renderFindHelp } from './support';

const CLINIC = buildService('clinic');
const SHELTER = buildShelter('shelter');

afterEach(() => jest.useRealTimers());

describe('card', () => {
  it.each([
    ['service-call-clinic', 'tel:+27115550101'],
    ['service-directions-clinic', 'maps:-26.2,28.06'],
    ['service-call-shelter', 'tel:0800001005'],
    ['service-call-public', 'tel:+27115550202'],
    ['helpline-emergency', 'tel:112'],
  ])('opens the link of %s', async (testId, expectedUrl) => {
    const { user, adapters } = await renderFindHelp([
      CLINIC,
      SHELTER,
      buildShelter('public', { phone: '+27115550202' }),
    ]);
    await screen.findByTestId('service-card-clinic');

    await user.press(screen.getByTestId(testId));

    expect(adapters.platform.linking.openedUrls).toEqual([expectedUrl]);
  });

  it('has no directions to a shelter, even if the server sends its address', async () => {
    await renderFindHelp([
      buildShelter('shelter', { locationPrecision: 'exact', address: '1 Example Street' }),
    ]);

    expect(await screen.findByTestId('service-card-shelter')).toHaveTextContent(/Address kept private/);
    expect(screen.queryByTestId('service-directions-shelter')).toBeNull();
  });

  it('names a court and says that its hours are not known', async () => {
    await renderFindHelp([buildService('a', { category: 'legal_aid', kind: 'court' })]);

    expect(await screen.findByTestId('service-card-a')).toHaveTextContent(/Court.*Hours not known/s);
  });

  it.each([
    ['service-call-shelter', /0800 001 005/],
    ['service-call-clinic', /011 555 0101/],
  ])('shows the number when the call of %s cannot start', async (testId, expectedNumber) => {
    const { user, adapters } = await renderFindHelp([CLINIC, SHELTER]);
    jest.spyOn(adapters.platform.linking, 'openUrl').mockRejectedValue(new Error('No dialler'));

    await user.press(await screen.findByTestId(testId));

    expect(await screen.findByTestId('link-failed')).toHaveTextContent(expectedNumber);
  });
});

describe('map', () => {
  it('does not load before the data notice is accepted', async () => {
    const { user } = await renderFindHelp([CLINIC]);
    await screen.findByTestId('service-card-clinic');

    await user.press(screen.getByTestId('map-toggle'));

    expect(screen.queryByTestId('fake-map')).toBeNull();
  });

  it('has no pin for a shelter', async () => {
    const { user } = await renderFindHelp([CLINIC, SHELTER]);
    await screen.findByTestId('service-card-clinic');
    await user.press(screen.getByTestId('map-toggle'));

    await user.press(screen.getByTestId('map-dialog-confirm'));

    expect(screen.getByTestId('fake-map').props.pins).toEqual([expect.objectContaining({ id: 'clinic' })]);
  });

  it('keeps the list when it does not load', async () => {
    await renderFindHelp([CLINIC]);
    await screen.findByTestId('service-card-clinic');
    jest.useFakeTimers();
    await fireEvent.press(screen.getByTestId('map-toggle'));
    await fireEvent.press(screen.getByTestId('map-dialog-confirm'));

    await act(() => jest.advanceTimersByTime(15_000));

    expect(screen.getByTestId('map-failed')).toBeOnTheScreen();
    expect(screen.getByTestId('service-card-clinic')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it.each([
    [{}, /From an official register.*Example register, 1 March 2020/],
    [{ verification: 'staff', confirmedOn: '2026-11-16' }, /Confirmed by our staff on 16 November 2026/],
    [{ verification: 'none', verified: false }, /Not verified/],
  ] as const)('says how a listing with %j was verified', async (overrides, expectedText) => {
    const { user } = await renderFindHelp([buildService('clinic', overrides)]);

    await user.press(await screen.findByTestId('service-open-clinic'));

    expect(await screen.findByTestId('service-source')).toHaveTextContent(expectedText);
  });

  it('says when a referred service has been retired', async () => {
    const { navigate } = await renderFindHelp([]);

    await navigate('ServiceDetail', { serviceId: 'retired' });

    expect(await screen.findByTestId('service-retired')).toBeOnTheScreen();
  });

  it('sends a flag without a token', async () => {
    const { user, api } = await renderFindHelp([CLINIC]);
    api.on('POST /services/:id/flags', () => ({ status: 204 }));
    await user.press(await screen.findByTestId('service-open-clinic'));

    await user.press(await screen.findByTestId('flag-service'));
    await user.press(screen.getByTestId('flag-wrong-number'));

    await screen.findByTestId('flag-sent');
    const [request] = api.getRequests('POST /services/clinic/flags');
    expect(request?.body).toEqual({ reason: 'wrong_number' });
    expect(request?.headers.authorization).toBeUndefined();
  });
});

it('copies a USSD code instead of dialling it', async () => {
  const { user, navigate, adapters } = await renderFindHelp([]);
  const setText = jest.spyOn(adapters.platform.clipboard, 'setText');
  await navigate('Helplines');

  await user.press(screen.getByTestId('helpline-tears-locator'));

  expect(setText).toHaveBeenCalledWith('*134*7355#');
});

it('shows the USSD code when it cannot be copied', async () => {
  const { user, navigate, adapters } = await renderFindHelp([]);
  jest.spyOn(adapters.platform.clipboard, 'setText').mockRejectedValue(new Error('clipboard unavailable'));
  await navigate('Helplines');

  await user.press(screen.getByTestId('helpline-tears-locator'));

  expect(await screen.findByTestId('link-failed')).toHaveTextContent(/Dial \*134\*7355#/);
});
