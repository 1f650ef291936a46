import { Engine } from '@/sync/engine';
import { findFinding } from '@shared/rules/siteData';

import { fakeTablet } from './fakeTablet';
import { newPhoto } from './intents';

/** The real engine on a fake tablet. */
export async function testDevice({ subscription = undefined, ...tabletOptions }) {
  const tablet = fakeTablet(tabletOptions);
  const device = {
    tablet,
    engine: undefined as Engine,
    get state() {
      return device.engine.state;
    },
    get workspace() {
      return device.engine.workspace;
    },
    /** Kills the app wherever it is, and opens it again. */
    relaunch() {
      device.engine = new Engine(tablet.launch(), subscription);
      return device.engine.start();
    },
    /** With a session that the server has already issued. */
    async signIn(session) {
      const { fetch } = tablet;
      tablet.fetch = async () => {
        tablet.fetch = fetch;
        return Response.json(session);
      };
      await device.engine.signInWithCode(session.user.email, '000000');
    },
    async atRest() {
      if (device.state.phase !== 'signedIn') return;
      const { workspace } = device;
      await workspace.atRest();
      await workspace.copies.thumbnails.running;
    },
    async sync() {
      await device.workspace.syncNow();
      await device.atRest();
    },
    async setNetwork(hasNetwork) {
      tablet.setNetwork(hasNetwork);
      await device.atRest();
    },
    wait: (ms) => tablet.clock.advance(ms, device.atRest),
    /** Runs a store command over the engine's state. Plain actions go nowhere. */
    dispatch: (command) =>
      command.call?.(null, device.dispatch, () => ({ engine: device.state }), device.engine),
    save: (siteId, ...intents) => device.workspace.work.save(siteId, intents),
    /** Stores a photo's files, and gives the operation that records it. */
    async photograph(siteId, deficiencyId, bytes, kind = 'finding') {
      const photo = await device.workspace.photos.add(
        tablet.shoot(bytes),
        { siteId, kind },
        'standard',
      );
      return { ...newPhoto(deficiencyId, { kind, takenAt: photo.takenAt }), entityId: photo.id };
    },
    finding: (siteId, id) => findFinding(device.state.siteData[siteId], id),
    /** Each item of the queue as `state`, or `state: problem`. */
    queue: () =>
      device.state.queue.map(({ state, problem }) =>
        problem ? `${state}: ${problem.code}` : state,
      ),
    /** Stands between the app and the server, until the returned function is called. */
    intercept(handle) {
      const { fetch } = tablet;
      tablet.fetch = async (url, init) =>
        handle({ path: new URL(url).pathname, init, pass: () => fetch(url, init) });
      return () => void (tablet.fetch = fetch);
    },
  };
  await device.relaunch();
  return device;
}

/** A request that gets no answer until the app gives it up. */
export function hang({ signal }: RequestInit) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}
