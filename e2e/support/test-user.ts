import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type APIRequestContext } from '@playwright/test';
import type {
  CreateLostPetRequest,
  CreateReportRequest,
  LostPet,
  Report,
  Session,
  SignInRequest,
} from '@/types/api.types';
import { DEMO_POSITION } from '../../dev/fakes/fake-device';
import type { SamplePhotoName } from '../../dev/fakes/sample-photos';
import { SERVER_DIRECTORY } from './api-process';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];
type Fields<TRequest> = Partial<TRequest> & { photos?: SamplePhotoName[] };

async function startSession(http: APIRequestContext, data: SignInRequest): Promise<Session> {
  const response = await http.post('/auth/login', { data });
  await expect(response).toBeOK();
  return response.json();
}

/** An account that acts through the API, to arrange and inspect a test's data. */
export class TestUser {
  private constructor(
    private readonly http: APIRequestContext,
    readonly id: string,
    readonly email: string,
    readonly password: string,
    private accessToken: string,
  ) {}

  static async signIn(http: APIRequestContext, { email, password }: SignInRequest) {
    const { user, access_token } = await startSession(http, { email, password });
    return new TestUser(http, user.id, email, password, access_token);
  }

  startSession(): Promise<Session> {
    return startSession(this.http, { email: this.email, password: this.password });
  }

  /** Resolves to the response, whatever its status. An expired access token is replaced. */
  async fetch(url: string, options: RequestOptions = {}) {
    const send = () =>
      this.http.fetch(url, {
        ...options,
        headers: { Authorization: `Bearer ${this.accessToken}` },
      });
    const response = await send();
    if (response.status() !== 401) return response;
    this.accessToken = (await this.startSession()).access_token;
    return send();
  }

  /** Resolves to the JSON body, and fails the test unless the status is 2xx. */
  async request(method: 'get' | 'post' | 'put' | 'patch' | 'delete', url: string, data?: object) {
    const response = await this.fetch(url, { method, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  async uploadPhoto(name: SamplePhotoName = 'cat-tortoiseshell'): Promise<string> {
    const buffer = await readFile(path.join(SERVER_DIRECTORY, 'dev/photos', `${name}.jpg`));
    const multipart = { photo: { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer } };
    const response = await this.fetch('/media', { method: 'post', multipart });
    await expect(response).toBeOK();
    return (await response.json()).storage_key;
  }

  private async createItem(
    url: string,
    { photos = ['cat-tortoiseshell'], ...fields }: Fields<object>,
  ) {
    const storage_keys = await Promise.all(photos.map((name) => this.uploadPhoto(name)));
    const defaults = { client_uuid: randomUUID(), storage_keys, ...DEMO_POSITION };
    return this.request('post', url, { ...defaults, ...fields });
  }

  createReport(fields: Fields<CreateReportRequest> = {}): Promise<Report> {
    const defaults = { need: 'health', description: 'Cat with a hurt leg', is_emergency: false };
    return this.createItem('/reports', { ...defaults, ...fields });
  }

  createLostPet(fields: Fields<CreateLostPetRequest> = {}): Promise<LostPet> {
    const defaults = {
      name: 'Mishi',
      species: 'Cat',
      description: 'Grey long hair, no collar',
      contact_note: 'Call 099 000 000',
    };
    return this.createItem('/lostpets', { ...defaults, ...fields });
  }
}
