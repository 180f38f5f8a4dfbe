import { SerialQueue } from '../../utils/SerialQueue';
import type { AudioRoute, AudioSession, AudioSessionEvent, AudioUsage } from '../audioSession';
import type { CrashReporter } from '../crashReporter';
import type { AudioDriver } from './audioDriver';
import { BufferedEmitter } from './BufferedEmitter';
import { ConditionWaiter } from './ConditionWaiter';

export const ROUTE_TIMEOUT_MS = 5000;
/** After this time, a turn starts without waiting for its headset. */
export const HEADSET_WAIT_MS = 2000;

const HEADSET_ROUTES: AudioRoute[] = ['wired', 'bluetooth'];

interface Session {
  usage: AudioUsage;
  isInterrupted: boolean;
  availableRoutes: AudioRoute[];
  selectedRoute?: AudioRoute;
  currentRoute?: AudioRoute;
}

/** Prefers a headset that was just connected, then the selected route, any headset, the loudspeaker. */
function chooseRoute(session: Session, availableRoutes: AudioRoute[]): AudioRoute {
  const headsets = HEADSET_ROUTES.filter(route => availableRoutes.includes(route));
  return (
    headsets.find(route => !session.availableRoutes.includes(route)) ??
    availableRoutes.find(route => route === session.selectedRoute) ??
    headsets[0] ??
    'speaker'
  );
}

/** The routing policy of both platforms. The driver only applies a route and reports state. */
export class RoutedAudioSession implements AudioSession {
  private readonly events = new BufferedEmitter<AudioSessionEvent>();
  private readonly queue = new SerialQueue();
  private readonly routeWaiter = new ConditionWaiter();
  private session?: Session;
  private routeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly driver: AudioDriver,
    private readonly crashReporter: CrashReporter,
  ) {
    driver.onStateChange(() => {
      this.runInSession(session => this.synchronizeState(session)).catch(crashReporter.reportError);
    });
  }

  async start(requestedUsage: AudioUsage): Promise<void> {
    const usage = requestedUsage === 'idle' && !this.driver.enterIdle ? 'walkie' : requestedUsage;
    await this.queue.run(async () => {
      if (usage !== this.session?.usage) {
        await this.applyUsage(usage);
        this.session = { isInterrupted: false, availableRoutes: [], ...this.session, usage };
        await this.synchronizeState(this.session);
      }
    });
    if (requestedUsage === 'walkie') {
      await Promise.allSettled([
        this.routeWaiter.waitUntil(
          'Bluetooth audio',
          () => !this.isHeadsetPending(),
          HEADSET_WAIT_MS,
        ),
      ]);
    }
  }

  stop(): Promise<void> {
    return this.runInSession(session => {
      clearTimeout(this.routeTimer);
      this.setInterrupted(session, false);
      this.session = undefined;
      return this.driver.deactivate();
    });
  }

  setRoute(route: AudioRoute): Promise<void> {
    return this.runInSession(async session => {
      await this.driver.selectRoute(route);
      session.selectedRoute = route;
      await this.reportRoutes(session);
    });
  }

  getVolume(): Promise<number> {
    return this.driver.getVolume();
  }

  addListener(listener: (event: AudioSessionEvent) => void): void {
    this.events.addListener(listener);
  }

  private async applyUsage(usage: AudioUsage): Promise<void> {
    await (usage === 'idle' ? this.driver.enterIdle?.() : this.driver.activate(usage === 'call'));
  }

  private isHeadsetPending(): boolean {
    return this.session?.selectedRoute === 'bluetooth' && this.session.currentRoute !== 'bluetooth';
  }

  private runInSession(task: (session: Session) => Promise<void>): Promise<void> {
    return this.queue.run(async () => this.session && task(this.session));
  }

  private setInterrupted(session: Session, isInterrupted: boolean): void {
    if (session.isInterrupted !== isInterrupted) {
      session.isInterrupted = isInterrupted;
      this.events.emit({ type: isInterrupted ? 'interruptionStarted' : 'interruptionEnded' });
    }
  }

  private async synchronizeState(session: Session): Promise<void> {
    const { availableRoutes, isInterrupted } = await this.driver.getState();
    const hasResumed = session.isInterrupted && !isInterrupted;
    this.setInterrupted(session, isInterrupted);
    if (isInterrupted) {
      // Selecting a route now would redirect the phone call.
      clearTimeout(this.routeTimer);
      return;
    }

    // A phone call resets both the audio mode and the route.
    if (hasResumed) {
      await this.applyUsage(session.usage);
    }
    const route = chooseRoute(session, availableRoutes);
    session.availableRoutes = availableRoutes;
    if (hasResumed || route !== session.selectedRoute) {
      session.selectedRoute = route;
      // Audio still plays on the system's route, so this failure does not fail the session.
      await this.driver.selectRoute(route).catch(this.crashReporter.reportError);
    }
    await this.reportRoutes(session);
  }

  private async reportRoutes(session: Session): Promise<void> {
    const { availableRoutes, currentRoute } = await this.driver.getState();
    this.events.emit({ type: 'routesChanged', availableRoutes, currentRoute });
    session.currentRoute = currentRoute;
    this.routeWaiter.checkConditions();

    // When a headset fails to connect, the system uses the earpiece, which is inaudible in a pocket.
    clearTimeout(this.routeTimer);
    if (currentRoute === 'earpiece' && session.selectedRoute !== 'earpiece') {
      this.routeTimer = setTimeout(() => {
        this.setRoute('speaker').catch(this.crashReporter.reportError);
      }, ROUTE_TIMEOUT_MS);
    }
  }
}
