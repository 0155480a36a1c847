import {act, render, screen, userEvent} from '@testing-library/react-native';
import {DEFAULT_SETTINGS, EMPTY_FILTER} from '@ledger/defaults';
import {App} from '../../App';
import {createMemoryRepository} from '../../dev/standIns/memoryRepository';
import {createIdFactory, VENUES} from './builders';
import {createFakeClock} from './fakeClock';
import {FakeDatePicker} from './FakeDatePicker';
import {createFakeFileGateway} from './fakeFiles';

async function launchApp(services) {
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Renders the whole app on in-memory services. With no options it is a fresh install. */
export async function renderApp(options = {}) {
  const {
    entries = [],
    venues = entries.length > 0 ? VENUES : [],
    settings,
    filter,
    ...serviceOverrides
  } = options;
  const services = {
    repository: createMemoryRepository({
      entries,
      venues,
      settings: {...DEFAULT_SETTINGS, ...settings},
      filter: {...EMPTY_FILTER, ...filter},
    }),
    fileGateway: createFakeFileGateway(),
    DatePicker: FakeDatePicker,
    clock: createFakeClock(),
    createId: createIdFactory(),
    getDeviceLanguage: () => 'en',
    applyAppearance: jest.fn(),
    ...serviceOverrides,
  };
  await launchApp(services);

  async function restartApp() {
    screen.unmount();
    await launchApp(services);
  }
  const listStoredEntries = async () => (await services.repository.list()).entries;

  return {...services, user: userEvent.setup(), restartApp, listStoredEntries};
}
