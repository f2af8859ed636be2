import { randomUUID } from 'node:crypto';
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { BackupMetadata } from '../src/domain/backup/metadata';

export const RESET_CODE = '12345678';

export const TRACKS = [
  { id: '1', title: 'Yellow', artist: 'Coldplay', lyrics: 'Placeholder line' },
  { id: '2', title: 'The Kesh', artist: 'Traditional', lyrics: null },
];

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

interface User {
  userId: string;
  email: string;
  password: string;
  expiresAt: string | null;
  backup: { metadata: BackupMetadata; payload: unknown } | null;
}

type Request = InternalAxiosRequestConfig;
type Handler = (request: Request) => FakeResponse | Promise<FakeResponse>;

export const refuse = (status: number, code: string): FakeResponse => ({
  status,
  data: { code, message: code },
});

const respond = (data?: unknown): FakeResponse => ({ status: 200, data });

/** An in-memory server behind axios, for screen tests. The browser tests use the real one. */
export class FakeServer {
  readonly users = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();
  /** Replaces the handler of a route, such as `get /backup`. */
  readonly overrides = new Map<string, Handler>();
  readonly requestedRoutes: string[] = [];

  readonly adapter: AxiosAdapter = async request => {
    const route = `${request.method} ${request.url}`;
    this.requestedRoutes.push(route);
    const {
      status,
      data,
      headers = {},
    } = await (this.overrides.get(route)?.(request) ??
      this.handleRequest(route, request));
    const response = { status, data, headers, statusText: '', config: request };
    if (status >= 400) {
      throw new AxiosError(route, undefined, request, undefined, response);
    }
    return response;
  };

  addUser(email: string, password: string, expiresAt: string | null = null) {
    const user: User = {
      userId: randomUUID(),
      email,
      password,
      expiresAt,
      backup: null,
    };
    this.users.set(email, user);
    return user;
  }

  createSession(user: User) {
    const token = randomUUID();
    this.usersByToken.set(token, user);
    return { token, account: { userId: user.userId, email: user.email } };
  }

  storeBackup(user: User, json: string, deviceName: string) {
    const payload = JSON.parse(json);
    const metadata = {
      revision: randomUUID(),
      createdAt: new Date().toISOString(),
      schemaVersion: 1,
      deviceName,
      sizeBytes: Buffer.byteLength(json),
      songCount: payload.songs.length,
      playlistCount: payload.playlists.length,
    };
    user.backup = { metadata, payload };
    return metadata;
  }

  private handleRequest(route: string, request: Request): FakeResponse {
    const body = JSON.parse(request.data ?? '{}');
    const user = this.users.get(body.email);
    switch (route) {
      case 'post /auth/sign-up':
        return user
          ? refuse(409, 'email_taken')
          : respond(
              this.createSession(this.addUser(body.email, body.password)),
            );
      case 'post /auth/sign-in':
        return user && user.password === body.password
          ? respond(this.createSession(user))
          : refuse(401, 'invalid_credentials');
      case 'post /auth/password-reset':
        return respond();
      case 'post /auth/password-reset/confirm':
        if (!user || body.code !== RESET_CODE) {
          return refuse(422, 'invalid_reset_code');
        }
        user.password = body.newPassword;
        return respond(this.createSession(user));
      case 'get /import/search':
        return respond({
          tracks: TRACKS.filter(
            ({ artist, title }) =>
              artist.includes(request.params.artist) &&
              title.includes(request.params.title),
          ).map(({ lyrics, ...track }) => ({
            ...track,
            album: null,
            durationSeconds: 200,
            hasLyrics: lyrics !== null,
          })),
        });
      case 'get /import/lyrics':
        return respond({
          text: TRACKS.find(track => track.id === request.params.id)?.lyrics,
        });
      default:
        return this.handleAuthenticatedRequest(route, request, body);
    }
  }

  private handleAuthenticatedRequest(
    route: string,
    request: Request,
    body: { expiresAt: string | null },
  ): FakeResponse {
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    const user = this.usersByToken.get(token);
    if (!user) {
      return refuse(401, 'invalid_token');
    }
    const { backup, expiresAt } = user;
    switch (route) {
      case 'post /auth/sign-out':
        this.usersByToken.delete(token);
        return respond();
      case 'delete /account':
        this.users.delete(user.email);
        return respond();
      case 'put /dev/entitlement':
        user.expiresAt = body.expiresAt;
        return this.handleRequest('get /entitlement', request);
      case 'get /entitlement':
        return respond({
          expiresAt,
          backupActive: new Date(expiresAt ?? 0) > new Date(),
        });
      case 'get /backup/metadata':
        return backup
          ? respond(backup.metadata)
          : refuse(404, 'backup_not_found');
      case 'get /backup':
        return backup
          ? respond(JSON.stringify(backup))
          : refuse(404, 'backup_not_found');
      case 'put /backup': {
        const isCurrent = backup
          ? request.headers['If-Match'] === `"${backup.metadata.revision}"`
          : request.headers['If-None-Match'] === '*';
        return isCurrent
          ? respond(
              this.storeBackup(user, request.data, request.params.deviceName),
            )
          : refuse(412, 'revision_mismatch');
      }
      default:
        return refuse(404, 'route_not_found');
    }
  }
}
