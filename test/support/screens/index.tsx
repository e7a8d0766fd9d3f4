import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../../src/app/App';
import { createServices } from '../../../src/services/createServices';
import { createTestDevice } from '../device';
import { startTestServer } from '../server';
import { signIn } from '../wire';
import { createViews } from './views';

/** Unlike `fireEventAsync`, this does not await the handler, which may be waiting on a dialog. */
async function tap(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function press(name: string | RegExp, role = 'button') {
  await tap(
    await screen.findByRole(role, { name, disabled: false, busy: false }),
  );
}

/** Answers the dialog with that title, whose button may be named like one behind it. */
export async function confirm(title: string | RegExp, name: string) {
  await screen.findByText(title);
  await tap(screen.getAllByRole('button', { name }).at(-1));
}

export async function type(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Turns a SelectField's wheel, as iOS reports it. */
export async function choose(label: string, option: string) {
  const { wheel, newIndex } = await waitFor(() => {
    const found = screen.getByLabelText(label);
    const index = found.props.items.findIndex(item => item.label === option);
    expect(index).not.toBe(-1);
    return { wheel: found, newIndex: index };
  });
  const newValue = wheel.props.items[newIndex].value;
  await fireEventAsync(wheel, 'change', {
    nativeEvent: { newIndex, newValue },
  });
}

/**
 * Gives each test of the file a real server with one organisation, on which `open` renders the
 * whole app. `office` is a planner's bare client, for making work and seeing what arrived.
 */
export function setUpScreens(serverOptions?) {
  let running;
  let devices = [];

  async function quit() {
    await cleanupAsync();
    await running?.stop();
    running = undefined;
  }

  /** With an earlier device's `directory` and no person, this is that device after a restart. */
  async function open(person?, { prepare, ...options } = {}) {
    await quit();
    const serverAddress = stage.server.url;
    const device = createTestDevice({ serverAddress, ...options });
    device.views = { ...createViews(device.controls), ...options.views };
    devices.push(device);
    prepare?.(device);

    const services = await createServices(device);
    running = services;
    if (person) {
      await services.session.signIn({ serverAddress, ...person });
      await services.session.state.get().account.sync.run();
    }
    await renderAsync(
      <App device={device} startServices={async () => services} />,
    );

    const { account } = services.session.state.get();
    const sync = () =>
      act(() => services.session.state.get().account.sync.run());
    return { device, services, account, sync };
  }

  const stage = { open, quit };

  beforeEach(async () => {
    const server = await startTestServer(serverOptions);
    const { planners, agents } = await server.addOrganisation();
    Object.assign(stage, {
      server,
      planners,
      agents,
      office: await signIn(server.url, planners[1]),
    });
  });

  afterEach(async () => {
    await quit();
    await stage.server.stop();
    devices.forEach(({ controls }) => controls.destroy());
    devices = [];
  });

  return stage;
}
