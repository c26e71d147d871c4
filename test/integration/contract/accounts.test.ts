import { addMember, createSchool, signInUser, signUpUser } from '../../../dev/api/accounts';
import { ApiClient } from '../../../dev/api/ApiClient';
import { describeContract, getRefusal } from './describeContract';

describeContract('accounts', context => {
  it('signs in whatever the case of the address', async () => {
    const user = await signInUser(context.apiUrl, context.admin.email.toUpperCase());

    expect(await user.api.request('GET', '/me')).toMatchObject({
      userId: context.admin.userId,
      member: { id: context.admin.userId, role: 'admin', displayName: 'Helen Brooks' },
    });
  });

  it('refuses a wrong password', async () => {
    const body = { email: context.admin.email, password: 'not-the-password' };

    const request = new ApiClient(context.apiUrl).request('POST', '/auth/signin', body);

    expect(await getRefusal(request)).toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses a second account for one address', async () => {
    const request = signUpUser(context.apiUrl, { displayName: 'Jo', email: context.admin.email });

    expect(await getRefusal(request)).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('revokes the session on sign-out', async () => {
    const { api } = await signInUser(context.apiUrl, context.admin.email);

    await api.request('POST', '/auth/signout');

    const refusal = await getRefusal(api.request('GET', '/me'));
    expect(refusal).toMatchObject({ status: 401, code: 'session_expired' });
  });

  it('refuses records to a user without a school', async () => {
    const { api } = await signUpUser(context.apiUrl, { displayName: 'Jo' });

    const refusal = await getRefusal(api.listRecords('books'));

    expect(refusal).toMatchObject({ status: 403, code: 'not_a_member' });
  });

  it('refuses a second school', async () => {
    const refusal = await getRefusal(createSchool(context.admin));

    expect(refusal).toMatchObject({ status: 409, code: 'already_a_member' });
  });
});

describeContract('invites and members', context => {
  it("gives a joining user the invite's role, whatever the case of the code", async () => {
    const { code } = await context.admin.api.saveRecord('invites', { role: 'librarian' });
    const { api } = await signUpUser(context.apiUrl, { displayName: 'Grace Lin' });

    const member = await api.request('POST', '/invites/redeem', { code: code.toLowerCase() });

    expect(member).toMatchObject({ role: 'librarian', displayName: 'Grace Lin' });
  });

  it('refuses a used invite', async () => {
    const { code } = await context.admin.api.saveRecord('invites', { role: 'teacher' });
    const first = await signUpUser(context.apiUrl, { displayName: 'Maya' });
    const second = await signUpUser(context.apiUrl, { displayName: 'Daniel' });
    await first.api.request('POST', '/invites/redeem', { code });

    const refusal = await getRefusal(second.api.request('POST', '/invites/redeem', { code }));

    expect(refusal).toMatchObject({ status: 422, code: 'invite_used' });
  });

  it('refuses an unknown code', async () => {
    const { api } = await signUpUser(context.apiUrl, { displayName: 'Jo' });

    const refusal = await getRefusal(api.request('POST', '/invites/redeem', { code: '00000000' }));

    expect(refusal).toMatchObject({ status: 422, code: 'invite_not_found' });
  });

  it('does not let a teacher change their own role', async () => {
    const { api, userId } = await addMember(context.admin, { displayName: 'Jo', role: 'teacher' });

    const request = api.saveRecord('members', { id: userId, displayName: 'Jo', role: 'admin' });

    expect(await getRefusal(request)).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it('keeps the last administrator', async () => {
    const { api, userId: id, displayName } = context.admin;

    const request = api.saveRecord('members', { id, displayName, role: 'teacher' });

    expect(await getRefusal(request)).toMatchObject({ status: 409, code: 'last_admin' });
  });
});
