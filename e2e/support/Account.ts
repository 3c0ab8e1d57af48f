import { create, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';
import type { AuthResponse, UserUpdate } from '../../src/api/generated';
import type { Activity, Plot, Task } from '../../src/domain/records';
import { buildActivity, buildPlot, buildTask } from '../../tests/factories';

/** The password of the seeded accounts, and of those that tests create. */
export const PASSWORD = 'cropkin-dev';

export function generateEmail() {
  return `grower-${randomUUID().slice(0, 8)}@example.com`;
}

/** A user of the real API, for the arrange and assert steps of a test. */
export class Account {
  readonly http: AxiosInstance;

  constructor(public session: AuthResponse) {
    this.http = create({ baseURL: API_URL, headers: { Authorization: `Bearer ${session.token}` } });
  }

  private static async authenticate(path: string, email: string) {
    const response = await create({ baseURL: API_URL }).post(path, { email, password: PASSWORD });
    return new Account(response.data);
  }

  /** Signs up an amateur in Brittany. With a null profile, onboarding is left unfinished. */
  static async signUp(profile: UserUpdate | null = {}) {
    const account = await Account.authenticate('/auth/signup', generateEmail());
    if (profile) {
      const defaults = {
        displayName: 'Orchard Corner',
        regionCode: 'FR-BRE',
        timeZone: 'Europe/Paris',
      };
      await account.updateProfile({ ...defaults, ...profile });
    }
    return account;
  }

  /** Tests share the seeded accounts, so they must not change them. */
  static signInSeeded(name: 'amateur' | 'pro' | 'empty' | 'moderator') {
    return Account.authenticate('/auth/login', `${name}@example.com`);
  }

  /** Returns the same user with a session of its own, as on a second phone. */
  signInAgain() {
    return Account.authenticate('/auth/login', this.email);
  }

  get email() {
    return this.session.user.email ?? '';
  }

  async updateProfile(profile: UserUpdate) {
    this.session.user = (await this.http.patch('/me', profile)).data;
  }

  async getJson<Data = any>(path: string, params?: object) {
    return (await this.http.get<Data>(path, { params })).data;
  }

  async postJson<Data = any>(path: string, body: object) {
    return (await this.http.post<Data>(path, body)).data;
  }

  createPlot(fields?: Partial<Plot>) {
    return this.postJson<Plot>('/plots', buildPlot(fields));
  }

  createActivity(plot: Plot, fields?: Partial<Activity>) {
    return this.postJson<Activity>('/activities', buildActivity(plot, fields));
  }

  createTask(fields?: Partial<Task>) {
    return this.postJson<Task>('/tasks', buildTask(fields));
  }

  async listActivities() {
    return (await this.getJson<{ items: Activity[] }>('/activities', { limit: 200 })).items;
  }
}
