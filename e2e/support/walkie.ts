import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { UdpProxy } from '../../server/test/UdpProxy.js';
import { withAudioProbe } from './audioProbe.js';
import { expect, test as baseTest } from './fixtures.js';

export const HOST_TONE_HZ = 400;
export const MEMBER_TONE_HZ = 1200;

/** Puts the finger on the talk control and leaves it there. */
export async function pressTalkButton(phone, label = 'Hold to talk') {
  await phone.getButton(label).hover();
  await phone.page.mouse.down();
}

export async function startTalking(phone) {
  await pressTalkButton(phone);
  await expect(phone.getButton('Release to end')).toBeVisible();
}

export function releaseTalkButton(phone) {
  return phone.page.mouse.up();
}

/** Creates a walkie room of two users. `enterRoom(user, options)` opens a phone and waits for its audio. */
export async function createWalkie({ server, openPhone }) {
  const host = await server.createUser({ displayName: 'Maya' });
  const member = await server.createUser({ displayName: 'Jonas' });
  const room = await host.createRoom({ members: [member] });

  async function enterRoom(user, { captureDelayMs, ...options } = {}) {
    const toneHz = user === host ? HOST_TONE_HZ : MEMBER_TONE_HZ;
    const phone = await openPhone(user, {
      ...withAudioProbe(toneHz, { captureDelayMs }),
      ...options,
    });
    await phone.openRoom(room.name);
    await expect(phone.getByRole('listitem', 'You, listening')).toBeVisible();
    return phone;
  }

  return { host, member, room, enterRoom };
}

export const test = baseTest.extend({
  async walkie({ server, openPhone }, use) {
    await use(await createWalkie({ server, openPhone }));
  },

  /** `proxyNetwork(user)` routes that user's socket and media through proxies that a test can impair. */
  async proxyNetwork({ server }, use) {
    const closeFunctions = [];
    await use(async (user, { conditions = {}, getTcpDelayMs } = {}) => {
      const tcpProxy = await startTcpProxy(server.url, getTcpDelayMs);
      const udpProxy = new UdpProxy(conditions);
      const { relay } = server.context;
      const connectPeer = relay.connectPeer;
      relay.connectPeer = async peer => {
        const answerSdp = await connectPeer.call(relay, peer);
        return peer.userId === user.id ? udpProxy.routeAnswer(answerSdp) : answerSdp;
      };
      closeFunctions.push(tcpProxy.stop, () => udpProxy.close());

      return {
        serverUrl: tcpProxy.url,
        udpProxy,
        setMode(mode) {
          tcpProxy.setMode(mode);
          udpProxy.setConditions({ ...conditions, blackHole: mode !== 'online' });
        },
      };
    });
    closeFunctions.forEach(close => close());
  },
});
