import { addMember, createSchool, signUpUser } from '../../../dev/api/accounts';
import { ApiClient, type Schemas } from '../../../dev/api/ApiClient';
import { describeContract, getRefusal } from './describeContract';
import { createEntry, createPlan } from './records';

const NEW_PASSWORD = 'a-new-password';

describeContract('administering accounts', context => {
  const addTeacher = () => addMember(context.admin, { role: 'teacher', displayName: 'Maya Hart' });

  it('refuses a password change with a wrong current password', async () => {
    const body = { currentPassword: 'incorrect', newPassword: NEW_PASSWORD };

    const refusal = await getRefusal(context.admin.api.request('PUT', '/me/password', body));

    expect(refusal).toMatchObject({ status: 422, code: 'wrong_password' });
  });

  it('accepts a reset code once', async () => {
    const { userId, email } = await addTeacher();
    const { code } = await context.admin.api.request<Schemas['IssuedResetCode']>(
      'POST',
      `/members/${userId}/reset-code`,
    );
    const resetPassword = () =>
      new ApiClient(context.apiUrl).request('POST', '/auth/reset-password', {
        email,
        code,
        newPassword: NEW_PASSWORD,
      });

    expect(await resetPassword()).toMatchObject({ userId });
    expect(await getRefusal(resetPassword())).toMatchObject({ code: 'invalid_reset_code' });
  });

  it("reassigns a removed member's entries", async () => {
    const { admin } = context;
    const { userId } = await addTeacher();
    const { id } = await createEntry(admin, { teacherId: userId });

    await admin.api.request('DELETE', `/members/${userId}?reassignTo=${admin.userId}`);

    expect(await admin.api.listRecords('entries')).toMatchObject([{ id, teacherId: admin.userId }]);
  });

  it("deletes an account's plans", async () => {
    const teacher = await addTeacher();
    await createPlan(teacher);

    await teacher.api.request('DELETE', '/me');

    expect(await context.admin.api.listRecords('plans')).toEqual([]);
  });

  it("deletes the last administrator's account only with deleteSchool", async () => {
    const admin = await signUpUser(context.apiUrl, { displayName: 'Helen Brooks' });
    await createSchool(admin);

    const refusal = await getRefusal(admin.api.request('DELETE', '/me'));
    await admin.api.request('DELETE', '/me?deleteSchool=true');

    expect(refusal).toMatchObject({ status: 409, code: 'last_admin' });
    expect(await getRefusal(admin.api.request('GET', '/me'))).toMatchObject({
      code: 'account_deleted',
    });
  });
});
