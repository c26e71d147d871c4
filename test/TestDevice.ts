import { selectRecord, selectTable } from '../src/store/selectors/records';
import { selectSessionStage } from '../src/store/selectors/session';
import { signIn } from '../src/store/session/sessionActions';
import { type AppStore, type RunningStore, startStore } from '../src/store/startStore';
import { synchronize } from '../src/store/sync/syncActions';
import type { AppDispatch, RootState } from '../src/store/types';
import type { PulledResourceName, RecordTypes } from '../src/types/records';
import { registerCleanUp } from './cleanUp';
import { createFakeServices, type FakeServices } from './platform/createFakeServices';
import './setupWebSocket';

/** The real store without React, on fake device services. It stops when the test ends. */
export class TestDevice {
  readonly services: FakeServices;
  private readonly apiUrl: string;
  private running: RunningStore;

  private constructor(apiUrl: string, services: FakeServices, running: RunningStore) {
    this.apiUrl = apiUrl;
    this.services = services;
    this.running = running;
    registerCleanUp(() => this.stop());
  }

  static async start(apiUrl: string, services = createFakeServices()): Promise<TestDevice> {
    return new TestDevice(apiUrl, services, await startStore(services, apiUrl));
  }

  get store(): AppStore {
    return this.running.store;
  }

  get dispatch(): AppDispatch {
    return this.running.store.dispatch;
  }

  get state(): RootState {
    return this.running.store.getState();
  }

  /** Signs in as a member of a school and resolves once the school has been pulled. */
  async signIn({ email, password }: { email: string; password: string }): Promise<this> {
    await this.dispatch(signIn({ email, password }));
    await this.waitForState(state => selectSessionStage(state) === 'ready');
    await this.synchronize();
    return this;
  }

  stop(): void {
    this.running.stop();
  }

  /** Ends the app and starts it again from what it has stored. */
  async restart(): Promise<void> {
    this.stop();
    this.running = await startStore(this.services, this.apiUrl);
  }

  goOffline(): void {
    this.services.network.setConnected(false);
  }

  /** Resolves when the first attempt to sync has ended. */
  goOnline(): Promise<void> {
    this.services.network.setConnected(true);
    return this.synchronize();
  }

  synchronize(): Promise<void> {
    return this.dispatch(synchronize());
  }

  findRecord<R extends PulledResourceName>(resource: R, id: string): RecordTypes[R] | undefined {
    return selectRecord(this.state, resource, id);
  }

  listRecords<R extends PulledResourceName>(resource: R): RecordTypes[R][] {
    return Object.values(selectTable(this.state, resource)).flatMap(shard => Object.values(shard));
  }

  waitForState(isExpected: (state: RootState) => unknown): Promise<void> {
    return new Promise(resolve => {
      const checkState = (): void => {
        if (isExpected(this.state)) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.running.store.subscribe(checkState);
      checkState();
    });
  }
}
