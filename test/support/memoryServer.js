import { ServiceError } from '../../src/services/ServiceError';
import { ANSWERS_COLLECTION, isCreateOnlyCollection, isProCollection } from '../../src/sync/collections';

const HOUSEHOLD_DEFAULTS = {
  entitlement: 'free',
  entitlementExpiresAt: null,
  keyVersion: 1,
  subscription: null,
};

function assertAllowed(isAllowed) {
  if (!isAllowed) throw new ServiceError('permissionDenied');
}

/**
 * The Firestore content that in-memory devices share. The `assert…` methods mirror firestore.rules;
 * the others bypass the rules, as Cloud Functions do.
 */
export function createMemoryServer({ clock = Date } = {}) {
  const usersById = new Map();
  const householdsById = new Map();
  const collectionsByPath = new Map();
  const listeners = new Set();
  let lastTimestamp = 0;

  const notifyListeners = () => [...listeners].forEach((listener) => listener());
  const getHousehold = (householdId) => householdsById.get(householdId) ?? null;
  const getDocumentId = ({ recordId, ownerId }) => `${recordId}_${ownerId}`;

  function getCollection(householdId, collection) {
    const path = `${householdId}/${collection}`;
    if (!collectionsByPath.has(path)) collectionsByPath.set(path, new Map());
    return collectionsByPath.get(path);
  }

  function getDocument(householdId, address) {
    return getCollection(householdId, address.collection).get(getDocumentId(address)) ?? null;
  }

  function assertMember(userId, householdId) {
    assertAllowed(getHousehold(householdId)?.memberIds.includes(userId));
  }

  return {
    getUser: (userId) => usersById.get(userId) ?? null,
    getHousehold,
    getDocument,
    assertMember,

    /** Returns the encrypted documents of a collection, oldest first. */
    listDocuments: (householdId, collection) => [...getCollection(householdId, collection).values()],

    /** Merges `fields` into the user document, or deletes it if `fields` is null. */
    setUser(userId, fields) {
      usersById.set(userId, fields && { id: userId, householdId: null, ...usersById.get(userId), ...fields });
      notifyListeners();
    },

    /** Merges `fields` into the household document, or deletes it if `fields` is null. */
    setHousehold(householdId, fields) {
      const current = getHousehold(householdId) ?? { id: householdId, ...HOUSEHOLD_DEFAULTS };
      householdsById.set(householdId, fields && { ...current, ...fields });
      notifyListeners();
    },

    /** Stores encrypted documents atomically under one server timestamp. */
    writeDocuments(householdId, documents) {
      lastTimestamp = Math.max(clock.now(), lastTimestamp + 1);
      for (const document of documents) {
        const documentsById = getCollection(householdId, document.collection);
        // Reinsertion keeps the map ordered by updatedAt.
        documentsById.delete(getDocumentId(document));
        documentsById.set(getDocumentId(document), { ...document, updatedAt: lastTimestamp });
      }
      notifyListeners();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    assertReadable(userId, householdId, address) {
      assertMember(userId, householdId);
      if (address.collection !== ANSWERS_COLLECTION || address.ownerId === userId) return;
      assertAllowed(getDocument(householdId, address)?.recipientId === userId);
      assertAllowed(
        getDocument(householdId, { ...address, ownerId: userId })?.recipientId === address.ownerId,
      );
    },

    assertWritable(userId, householdId, document) {
      const { collection, ownerId, recipientId } = document;
      assertMember(userId, householdId);
      assertAllowed(ownerId === userId);

      const { entitlement, entitlementExpiresAt, memberIds } = getHousehold(householdId);
      if (isProCollection(collection))
        assertAllowed(entitlement === 'pro' && entitlementExpiresAt > clock.now());
      if (collection === ANSWERS_COLLECTION)
        assertAllowed(recipientId !== userId && memberIds.includes(recipientId));

      const storedDocument = getDocument(householdId, document);
      if (!storedDocument) return;

      assertAllowed(!isCreateOnlyCollection(collection));
      if (collection === ANSWERS_COLLECTION) {
        assertAllowed(recipientId === storedDocument.recipientId);
        assertAllowed(!getDocument(householdId, { ...document, ownerId: recipientId }));
      }
    },
  };
}
