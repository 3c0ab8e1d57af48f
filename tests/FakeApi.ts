import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import difference from 'lodash/difference';
import union from 'lodash/union';

import { BRITTANY, CROPS } from './factories';
import type { RecordKind, UserResponse } from '../src/api/generated';
import { createHttpClient } from '../src/api/httpClient';

export type FakeRequest = { route: string; body: any; params: any; token?: string };
export type FakeResponse =
  | { status?: number; data?: unknown; headers?: Record<string, string> }
  | 'network_error'
  | 'timeout';

/** Returning undefined passes the request on to the default behavior. */
type Handler = (
  request: FakeRequest,
) => FakeResponse | undefined | Promise<FakeResponse | undefined>;

const KINDS_BY_COLLECTION: Record<string, RecordKind> = {
  plots: 'plot',
  activities: 'activity',
  tasks: 'task',
};

export function buildErrorResponse(status: number, code = 'unknown'): FakeResponse {
  return { status, data: { code, message: code, fields: [] } };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/**
 * An in-memory server for component tests: it stores records and validates nothing. The end-to-end
 * tests run against the real one.
 */
export class FakeApi {
  readonly httpClient = createHttpClient('https://api.test');
  readonly requests: FakeRequest[] = [];
  isOffline = false;

  private revision = 0;
  private readonly entries = new Map<string, { kind: RecordKind; revision: number; row?: any }>();
  private readonly handlers = new Map<string, Handler>();

  constructor(public user: UserResponse) {
    this.httpClient.defaults.adapter = (config) => this.handleRequest(config);
  }

  /** `route` is a method and a path, such as "POST /activities". */
  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, data: unknown) {
    this.setHandler(route, () => ({ data }));
  }

  clearHandler(route: string) {
    this.handlers.delete(route);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  getRecords(kind: RecordKind, cursor = 0) {
    return [...this.entries.values()]
      .filter((entry) => entry.kind === kind && entry.row && entry.revision > cursor)
      .map(({ row }) => row);
  }

  putRecord(kind: RecordKind, record: { id: string }) {
    const revision = ++this.revision;
    const row = { ...record, revision };
    this.entries.set(record.id, { kind, revision, row });
    return row;
  }

  deleteRecord(kind: RecordKind, id: string) {
    this.entries.set(id, { kind, revision: ++this.revision });
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.isOffline) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
    };
    this.requests.push(request);

    const result =
      (await this.handlers.get(request.route)?.(request)) ?? this.buildResponse(request);
    if (typeof result === 'string') {
      throw new AxiosError(result, result === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK', config);
    }
    const { status = 200, data = '', headers = {} } = result;
    const response = { status, data: JSON.stringify(data), statusText: '', headers, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  }

  private buildResponse(request: FakeRequest): FakeResponse {
    switch (request.route) {
      case 'GET /me':
        return { data: this.user };
      case 'PATCH /me':
        this.user = { ...this.user, ...request.body };
        return { data: this.user };
      case 'GET /catalog/crops':
        return { data: buildPage(CROPS) };
      case 'GET /catalog/regions':
        return { data: buildPage([BRITTANY]) };
      case 'GET /sync':
        return { data: this.listChanges(request.params.cursor) };
      case 'POST /media':
      case 'POST /auth/logout':
        return { status: 204 };
      default:
        if (request.route.startsWith('GET /media/'))
          return buildErrorResponse(404, 'photo_not_found');
        return this.writeRecord(request);
    }
  }

  private listChanges(cursor: number) {
    return {
      plots: this.getRecords('plot', cursor),
      activities: this.getRecords('activity', cursor),
      tasks: this.getRecords('task', cursor),
      deleted: [...this.entries]
        .filter(([, { row, revision }]) => !row && revision > cursor)
        .map(([id, { kind, revision }]) => ({ id, kind, revision })),
      cursor: this.revision,
      hasMore: false,
    };
  }

  private writeRecord({ route, body }: FakeRequest): FakeResponse {
    const [, method, collection = '', id = body?.id] =
      /^(POST|PATCH|DELETE) \/(\w+)(?:\/([^/]+))?$/.exec(route) ?? [];
    const kind = KINDS_BY_COLLECTION[collection];
    if (!kind) return buildErrorResponse(404, 'route_not_found');

    const entry = this.entries.get(id);
    if (method === 'POST') return { data: entry ? entry.row : this.putRecord(kind, body) };
    if (!entry?.row) return buildErrorResponse(404, `${kind}_not_found`);
    if (method === 'DELETE') {
      this.deleteRecord(kind, id);
      return { status: 204 };
    }

    const { addedPhotoUrls, removedPhotoUrls, ...fields } = body;
    const photoUrls = difference(union(entry.row.photoUrls, addedPhotoUrls), removedPhotoUrls);
    const record = { ...entry.row, ...fields, ...(kind === 'activity' && { photoUrls }) };
    return { data: this.putRecord(kind, record) };
  }
}
