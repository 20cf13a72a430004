import { randomUUID } from 'node:crypto';

import {
  followRecordsResponseSchema,
  type FollowRequest,
  followUpdatesResponseSchema,
  INSTALL_ID_HEADER,
} from '@spoorbook/contract';
import request from 'supertest';

import { RED_FOX_ID } from './requests';
import type { TestApp } from '../../support/testApp';

/** A client of the /follows routes with an install ID of its own. */
export class Install {
  readonly id = randomUUID();

  constructor(private readonly testApp: TestApp) {}

  sendRequest(method: 'get' | 'put' | 'delete', path: string) {
    return request(this.testApp.app)[method](path).set(INSTALL_ID_HEADER, this.id);
  }

  /** The default follow is the red fox within 50 km of Berlin. */
  putFollow(followId: string = randomUUID(), overrides: Partial<FollowRequest> = {}) {
    const follow = { taxonId: RED_FOX_ID, centreLat: 52.5, centreLon: 13.4, radiusKm: 50 };
    return this.sendRequest('put', `/follows/${followId}`).send({ ...follow, ...overrides });
  }

  async addFollow(overrides?: Partial<FollowRequest>): Promise<string> {
    const followId = randomUUID();
    await this.putFollow(followId, overrides).expect(204);
    return followId;
  }

  async getUpdates(since?: string) {
    const response = await this.sendRequest('get', '/follows/updates').query({ since }).expect(200);
    return followUpdatesResponseSchema.parse(response.body);
  }

  async getNewCounts(since?: string): Promise<number[]> {
    return (await this.getUpdates(since)).updates.map(({ newCount }) => newCount);
  }

  async listFollowIds(): Promise<string[]> {
    return (await this.getUpdates()).updates.map(({ followId }) => followId);
  }

  async getNewRecords(followId: string, since?: string) {
    const response = await this.sendRequest('get', `/follows/${followId}/records`)
      .query({ since })
      .expect(200);
    return followRecordsResponseSchema.parse(response.body);
  }
}
