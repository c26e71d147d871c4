import { createSchool, signUpUser, type TestUser } from '../../../dev/api/accounts';
import { ApiResponseError, type Schemas } from '../../../dev/api/ApiClient';
import { FakeApi } from '../../../dev/fakeApi/FakeApi';
import { getTestUrl } from '../../../dev/stack/testUrls';

export interface ContractContext {
  apiUrl: string;
  /** The administrator of a school that all the tests of this block share. */
  admin: TestUser;
}

/** Runs `defineTests` against the fake API and the real server. Read `context` inside a test. */
export function describeContract(
  title: string,
  defineTests: (context: ContractContext) => void,
): void {
  describe.each(['fake API', 'real server'])(`${title} (%s)`, target => {
    const context = {} as ContractContext;
    let fakeApi: FakeApi | undefined;

    beforeAll(async () => {
      fakeApi = target === 'fake API' ? await FakeApi.start() : undefined;
      context.apiUrl = fakeApi?.url ?? getTestUrl('TEST_API_URL');
      context.admin = await signUpUser(context.apiUrl, { displayName: 'Helen Brooks' });
      await createSchool(context.admin);
    });

    afterAll(() => fakeApi?.stop());

    defineTests(context);
  });
}

/** Resolves with the status and the body of a request that is expected to be refused. */
export async function getRefusal(
  request: Promise<unknown>,
): Promise<Schemas['ErrorResponse'] & { status: number }> {
  const result = await request.catch((error: unknown) => error);
  if (!(result instanceof ApiResponseError)) {
    throw new Error(`request must be refused, got ${JSON.stringify(result)}`, { cause: result });
  }
  return { status: result.status, ...JSON.parse(result.body) };
}
