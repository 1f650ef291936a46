import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { Toast } from 'toastify-react-native';

// Loaded here, so that compiling every screen does not count against the test's time limit.
import '@/App';
import { Engine } from '@/sync/engine';

import { setNetwork } from './support/reactNativeModules';
import { serverForThisFile } from './support/server';

configure({ asyncUtilTimeout: 30_000 });

const server = serverForThisFile();
const engineStarts = jest.spyOn(Engine.prototype, 'start');

function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
}

async function stopApp() {
  // The toast library does not clear its auto-hide timer on unmount.
  act(() => Toast.hide());
  screen.unmount();
  await engineStarts.mock.contexts[0].stop();
}

async function press(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(matches.at(-1));
}

/** Drawings wait to hear their size, which only a native view would report. */
function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 600 } } };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  act(() => views.forEach(({ props }) => props.onLayout(event)));
}

function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
}

// The real server's replies update state at any time. React allows that without act() only while
// findBy, waitFor or userEvent is pending, so after launch() the test awaits nothing else.
describe('from its entry point, the app', () => {
  // Nested, so that it runs before Testing Library's automatic cleanup.
  afterEach(stopApp);

  test('signs in, shows each tab and syncs a photographed finding', async () => {
    const { email, siteId, bayId } = await server.newCustomer();
    launch();

    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    await press('Send code');
    const codeField = await screen.findByLabelText('Code');
    fireEvent.changeText(codeField, await waitFor(() => server.mailedCode(email)));
    await press('Sign in');
    await press(/^North Hall/);
    for (const name of ['Layout', 'Deficiencies', 'Inspections', 'Capacity', 'Dashboard']) {
      await press(name, 'tab');
      expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
      await layOut();
    }

    act(() => setNetwork('none'));
    await openLink(`rackwalk:///app/sites/${siteId}/bays/${bayId}`);
    await screen.findByText('Bay A-01');
    await layOut();
    await press('Beam · Level 2, front');
    await press('Bent', 'checkbox');
    await press(/^Medium/, 'radio');
    await press('Add photo');
    await press('Take photo');
    await press('Save');
    await press(/^Sync center, 2 items waiting/);
    expect(await screen.findAllByText(/Medium · Beam · A-01/)).not.toHaveLength(0);

    act(() => setNetwork('wifi'));
    await waitFor(() => expect(screen.queryAllByText(/Medium · Beam · A-01/).length).toBe(0));
  });
});
