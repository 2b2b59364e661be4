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

test.each([
  ['invites', 'deleteAt'],
  ['inviteKeys', 'expiresAt'],
  ['emailCodes', 'expiresAt'],
  ['rateLimits', 'expiresAt'],
])('sets a TTL policy on %s.%s', (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, ttl: true, indexes: [] });
});

test('indexes invites by codeHash across households', () => {
  const { indexes } = fieldOverrides.find(({ fieldPath }) => fieldPath === 'codeHash');

  expect(indexes).toContainEqual({ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' });
});
