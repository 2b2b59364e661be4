import { adminAuth, adminFirestore } from '../../dev/backend/admin';
import { findAccount } from '../../functions/accounts/sessions';
import { buildPurchasesQuery } from '../../functions/purchases/purchaseDocuments';
import { buildRateLimitsQuery } from '../../functions/shared/rateLimits';
import { getEmailCodeRef } from '../../functions/signIn/emailCodes';
import { dumpHousehold, readFields, seedRecord } from './support/documents';
import { repeatCall } from './support/outcomes';
import { createTestServer } from './support/testServer';

const server = createTestServer();

afterEach(() => jest.restoreAllMocks());

describe('the last member', () => {
  let creator;
  let householdPath;

  beforeEach(async () => {
    ({ creator, householdPath } = await server.createSoloHousehold());
    await seedRecord(`${householdPath}/debts`, creator);
    await server.issueInvite(creator);
    await server.requestCode(creator.email);
    await server.purchasePro(creator);
  });

  /** Resolves to the kinds of data that are still stored for the account. */
  async function listStoredData() {
    const { dependencies } = server;
    const { uid, email } = creator;
    const isStoredByKind = {
      account: (await findAccount(adminAuth, { uid })) !== null,
      user: (await readFields(`users/${uid}`)) !== undefined,
      household: Object.keys(await dumpHousehold(householdPath)).length > 0,
      emailCode: (await getEmailCodeRef(dependencies, email).get()).exists,
      emailLimits: !(await buildRateLimitsQuery(dependencies, email).get()).empty,
      userLimits: !(await buildRateLimitsQuery(dependencies, uid).get()).empty,
      purchases: !(await buildPurchasesQuery(adminFirestore, [uid]).get()).empty,
    };
    return Object.keys(isStoredByKind).filter((kind) => isStoredByKind[kind]);
  }

  test('leaves nothing of the household or the account', async () => {
    expect(await listStoredData()).toHaveLength(7);

    await server.call('deleteAccount', creator);

    expect(await listStoredData()).toEqual([]);
  });

  test.each([
    ['leaving the household', adminFirestore, 'runTransaction'],
    ['deleting the household', adminFirestore, 'recursiveDelete'],
    ['deleting the purchases', adminFirestore, 'collection'],
    ['looking up the account', adminAuth, 'getUsers'],
    ['deleting the account', adminAuth, 'deleteUser'],
  ])('finishes on retry after a failure in %s', async (_, service, methodName) => {
    jest.spyOn(service, methodName).mockImplementationOnce(() => {
      throw new Error('interrupted');
    });
    await expect(server.call('deleteAccount', creator)).rejects.toThrow('interrupted');

    await server.call('deleteAccount', creator);

    expect(await listStoredData()).toEqual([]);
  });

  test('succeeds when repeated', async () => {
    expect(await repeatCall(2, () => server.call('deleteAccount', creator))).toEqual(['ok', 'ok']);
  });
});

describe('one of two members', () => {
  let creator;
  let partner;
  let householdPath;

  beforeEach(async () => {
    ({ creator, partner, householdPath } = await server.createFullHousehold());
  });

  function seedProfile({ subject, owner }) {
    return seedRecord(`${householdPath}/profiles`, owner, subject.uid);
  }

  test('leaves the shared records with the remaining member', async () => {
    const debtPath = await seedRecord(`${householdPath}/debts`, creator);

    await server.call('deleteAccount', creator);

    expect(await readFields(householdPath)).toMatchObject({ memberIds: [partner.uid] });
    expect(await readFields(debtPath)).toMatchObject({ payload: 'ciphertext' });
  });

  test('replaces their profile with a tombstone that has a new updatedAt', async () => {
    const profilePath = await seedProfile({ subject: creator, owner: creator });
    const profile = await readFields(profilePath);

    await server.call('deleteAccount', creator);

    const tombstone = await readFields(profilePath);
    expect(tombstone).toEqual({ ...profile, payload: null, updatedAt: expect.anything() });
    expect(tombstone.updatedAt.toMillis()).toBeGreaterThan(profile.updatedAt.toMillis());
  });

  test('erases the edits that the partner made to their profile', async () => {
    const profilePath = await seedProfile({ subject: creator, owner: partner });

    await server.call('deleteAccount', creator);

    expect(await readFields(profilePath)).toMatchObject({ payload: null });
  });

  test('keeps their edits to the profile of the partner', async () => {
    const profilePath = await seedProfile({ subject: partner, owner: creator });

    await server.call('deleteAccount', creator);

    expect(await readFields(profilePath)).toMatchObject({ payload: 'ciphertext' });
  });

  test('erases only their own answers', async () => {
    const ownAnswerPath = await seedRecord(`${householdPath}/answers`, creator);
    const partnerAnswerPath = await seedRecord(`${householdPath}/answers`, partner);

    await server.call('deleteAccount', creator);

    expect(await readFields(ownAnswerPath)).toMatchObject({ payload: null });
    expect(await readFields(partnerAnswerPath)).toMatchObject({ payload: 'ciphertext' });
  });

  test('erases their profile in a household that they left earlier', async () => {
    const profilePath = await seedProfile({ subject: creator, owner: creator });
    await server.call('leaveHousehold', creator);

    await server.call('deleteAccount', creator);

    expect(await readFields(profilePath)).toMatchObject({ payload: null });
  });
});
