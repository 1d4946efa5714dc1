import { fireEvent, screen, within } from '@testing-library/react-native';

import { languageChanged } from '../../src/account/slice';
import { getGuide } from '../../src/guides/guides';
import { buildService } from '../find-help/support';
import { renderApp } from '../support/render-app';

async function renderLibrary() {
  const context = await renderApp({ isSignedIn: false });
  await context.navigate('Guides');
  return context;
}

it('opens a guide without sign-in, PIN or a request', async () => {
  const { user, api } = await renderLibrary();

  await user.press(screen.getByTestId('guide-open-protection-order'));

  expect(screen.getByText(getGuide('protection-order', 'en').summary)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('lists only the guides of the chosen topic', async () => {
  const { user } = await renderLibrary();

  await user.press(screen.getByTestId('guides-topic-support'));

  expect(screen.getAllByTestId(/^guide-open-/)).toHaveLength(4);
});

it('lists the best match of a search first', async () => {
  await renderLibrary();

  await fireEvent.changeText(screen.getByTestId('guides-search'), 'lawyer');

  expect(screen.getAllByTestId(/^guide-open-/)[0]).toBe(screen.getByTestId('guide-open-free-legal-help'));
});

it('offers helplines when a search finds nothing', async () => {
  await renderLibrary();

  await fireEvent.changeText(screen.getByTestId('guides-search'), 'volcano');

  expect(screen.getByTestId('guides-helplines')).toBeOnTheScreen();
});

it('shows the guide in the chosen language', async () => {
  const { navigate } = await renderApp({ prepare: ({ store }) => store.dispatch(languageChanged('af')) });

  await navigate('Guide', { guideId: 'shelters' });

  expect(screen.getByTestId('guide-title')).toHaveTextContent("Vind 'n skuiling");
});

it("dials a guide's helpline", async () => {
  const { user, navigate, adapters } = await renderApp();
  await navigate('Guide', { guideId: 'shelters' });

  await user.press(screen.getByTestId('helpline-shelter-helpline'));

  expect(adapters.platform.linking.openedUrls).toEqual(['tel:0800001005']);
});

it("shows a guide's date", async () => {
  const { navigate } = await renderApp();
  await navigate('Guide', { guideId: 'maintenance' });

  expect(screen.getByTestId('guide-date')).toHaveTextContent(/10 January 2027/);
});

it("lists a guide's sources", async () => {
  const { user, navigate } = await renderApp();
  await navigate('Guide', { guideId: 'maintenance' });

  await user.press(screen.getByTestId('guide-sources'));

  expect(screen.getByText(getGuide('maintenance', 'en').sources[0]!)).toBeOnTheScreen();
});

describe('after-rape', () => {
  async function renderAfterRape() {
    const context = await renderApp();
    context.adapters.platform.permissions.setStatus('location', 'granted');
    const services = [buildService('centre', { kind: 'care_centre' })];
    context.api.on('GET /services', () => ({ body: { radiusKm: 25, services } }));
    await context.navigate('Guide', { guideId: 'after-rape' });
    await screen.findByTestId('service-card-centre');
    return context;
  }

  it('highlights the same time limits as its text', async () => {
    await renderAfterRape();

    const limits = within(screen.getByTestId('care-deadlines')).getAllByText(/hours/);

    expect(limits.map((limit) => limit.props.children)).toEqual(
      getGuide('after-rape', 'en').summary.match(/\d+ hours/g),
    );
  });

  it('lets her tick a step', async () => {
    const { user } = await renderAfterRape();

    await user.press(screen.getByTestId('guide-step-1'));

    expect(screen.getByTestId('guide-step-1')).toBeChecked();
  });

  it('opens the nearest care centre without a connection', async () => {
    const { user, api } = await renderAfterRape();
    api.on('GET /services/by-id', () => 'network-error');

    await user.press(screen.getByTestId('service-open-centre'));

    expect(await screen.findByTestId('service-source')).toBeOnTheScreen();
  });

  it('opens Find Help on care centres', async () => {
    const { user } = await renderAfterRape();

    await user.press(screen.getByTestId('guide-find-help'));

    expect(await screen.findByTestId('service-filter-care-centre')).toBeChecked();
  });
});
