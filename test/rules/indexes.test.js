import indexConfig from '../../firestore.indexes.json';
import { RECORD_COLLECTIONS } from '../../src/domain/collections';

// The emulator ignores indexes and TTL policies, so these tests read the configuration.
const { fieldOverrides } = indexConfig;

test('exempts the payload of every collection from indexing', () => {
  const exemptCollections = fieldOverrides
    .filter(({ fieldPath, indexes }) => fieldPath === 'payload' && indexes.length === 0)
    .map((override) => override.collectionGroup);

  expect(new Set(exemptCollections)).toEqual(new Set([...RECORD_COLLECTIONS, 'answers']));
});

test.each(['inviteKeys', 'emailCodes', 'rateLimits'])('sets a TTL policy on %s', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: 'expiresAt', ttl: true, indexes: [] });
});
