import { randomInt, randomUUID } from 'node:crypto';

import axios from 'axios';

import { ENTITIES } from '../../lib/domain/limits';
import { buildMember } from '../../test/factories';
import { buildCreateOf, buildMutation } from '../../test/changes';

/** Returns a mobile number that no demo user has. */
export const createPhoneNumber = () => `8${randomInt(100_000_000, 1_000_000_000)}`;

/** Calls the Go server as one user, to arrange what a test starts from. */
export class ApiClient {
  constructor(session, serverUrl = process.env.E2E_SERVER_URL) {
    this.session = session;
    this.serverUrl = serverUrl;
    this.venueIds = [];
  }

  /** Signs in as any number, through the dev server's own route. */
  static async signIn(phone = createPhoneNumber(), serverUrl = undefined) {
    const session = await new ApiClient(null, serverUrl).call('POST', '/dev/sign-in', { phone });
    return new ApiClient(session, serverUrl);
  }

  /** Signs in to the demo account, which tests share and therefore only read. */
  static async signInToDemo(role = 'owner') {
    const logins = await new ApiClient().call('GET', '/dev/logins');
    return ApiClient.signIn(logins.find((login) => login.role === role).phone);
  }

  /** Creates an account of its own for a test, with factory `records` listed by entity. */
  static async createAccount(records = {}, serverUrl = undefined) {
    const user = await ApiClient.signIn(createPhoneNumber(), serverUrl);
    const account = { id: randomUUID(), name: 'Shubham Celebrations' };
    const owner = new ApiClient(await user.call('POST', '/accounts', account), serverUrl);
    await owner.createRecords(records);
    return owner;
  }

  /** Returns the last fake SMS or e-mail that was sent to `recipient`. */
  static async getLastMessage(recipient) {
    const messages = await new ApiClient().call('GET', '/dev/messages');
    return messages.findLast((message) => message.recipient.endsWith(recipient));
  }

  /** Resolves with the axios response, whatever its status. */
  request(method, url, data) {
    const headers = this.session && { Authorization: `Bearer ${this.session.token}` };
    return axios({ baseURL: this.serverUrl, method, url, data, headers, validateStatus: null });
  }

  /** Resolves with the response's body, and rejects on a failure status. */
  async call(method, url, body) {
    const { status, data } = await this.request(method, url, body);
    if (status >= 400) {
      throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(data)}`);
    }
    return data;
  }

  /** Pushes `changes` as one mutation. */
  push(changes) {
    return this.call('POST', '/sync/push', { mutations: [buildMutation(changes)] });
  }

  /** Creates factory `records`, listed by entity, with parents first and members last. */
  async createRecords({ member: members = [], ...records }) {
    this.venueIds.push(...(records.venue ?? []).map(({ id }) => id));
    const changes = [
      ...ENTITIES.flatMap((entity) =>
        (records[entity] ?? []).map((record) => buildCreateOf(entity, record)),
      ),
      ...members.map((member) => buildCreateOf('member', member)),
    ];
    if (changes.length > 0) await this.push(changes);
  }

  /** Invites a member to the venues that this client created, and signs them in. */
  async addMember(role, overrides) {
    const member = buildMember({
      role,
      phone: createPhoneNumber(),
      venueIds: this.venueIds,
      ...overrides,
    });
    await this.createRecords({ member: [member] });
    return ApiClient.signIn(member.phone, this.serverUrl);
  }

  /** Lists the records of one entity that this user may see. */
  async listRecords(entity) {
    const records = [];
    let page = { cursor: '', hasMore: true };
    while (page.hasMore) {
      page = await this.call('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
      records.push(...(page.records[entity] ?? []));
    }
    return records;
  }
}
