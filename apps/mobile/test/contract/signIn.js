import { randomUUID } from 'node:crypto';
import { DEFAULT_ROLE_FLAGS } from '../../lib/domain/permissions';
import { addMember, connectUser, createOwner, createPhoneNumber } from '../accounts';
import { buildRawUpdate } from '../changes';

export function describeSignIn(backend) {
  async function requestCode() {
    const { auth } = connectUser(backend).api;
    const phone = createPhoneNumber();
    await auth.requestOtp({ phone });
    return { auth, phone, code: await backend.getLastCode() };
  }

  it('gives a new user a session with no account', async () => {
    const { auth, phone, code } = await requestCode();

    expect(await auth.verifyOtp({ phone, code })).toMatchObject({
      accountId: null,
      memberships: [],
    });
  });

  it('refuses a wrong code', async () => {
    const { auth, phone, code } = await requestCode();
    const wrongCode = code === '000000' ? '000001' : '000000';

    await expect(auth.verifyOtp({ phone, code: wrongCode })).rejects.toMatchObject({
      status: 401,
      code: 'code_invalid',
    });
  });

  it('refuses a code that was used', async () => {
    const { auth, phone, code } = await requestCode();
    await auth.verifyOtp({ phone, code });

    await expect(auth.verifyOtp({ phone, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('accepts a link once', async () => {
    const { auth } = connectUser(backend).api;
    await auth.requestLink({ email: 'owner@example.com' });
    const token = await backend.getLastCode();
    await auth.verifyLink({ token });

    await expect(auth.verifyLink({ token })).rejects.toMatchObject({ code: 'link_invalid' });
  });

  it("gives a new account the app's default permissions", async () => {
    const rolePermissions = await (await createOwner(backend)).list('rolePermission');

    expect(rolePermissions).toHaveLength(4);
    for (const { role, flags } of rolePermissions) {
      expect(new Set(flags)).toEqual(new Set(DEFAULT_ROLE_FLAGS[role]));
    }
  });

  it('binds an invitation to the user who signs in with its phone number', async () => {
    const owner = await createOwner(backend);

    const { id, session } = await addMember(backend, owner, { role: 'staff' });

    expect(session.memberships).toEqual([
      { accountId: owner.session.accountId, accountName: 'Shubham', memberId: id, role: 'staff' },
    ]);
  });

  it('refuses a switch to an account of which the user is no member', async () => {
    const { api } = await createOwner(backend);

    await expect(api.auth.switchAccount(randomUUID())).rejects.toMatchObject({ status: 403 });
  });

  it('returns 401 after logout', async () => {
    const { api } = await createOwner(backend);

    await api.auth.logout();

    await expect(api.sync.pullChanges('')).rejects.toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });

  it('returns 401 to a revoked member', async () => {
    const owner = await createOwner(backend);
    const member = await addMember(backend, owner, { role: 'staff' });

    await owner.save([buildRawUpdate('member', member, { active: false })]);

    await expect(member.api.sync.pullChanges('')).rejects.toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });
}
