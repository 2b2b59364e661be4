rules_version = '2';

// Whatever is not allowed here is denied. Only Cloud Functions write users and households, delete
// documents, and access invites, inviteKeys, emailCodes, rateLimits and purchases.
service cloud.firestore {
  match /databases/{database}/documents {
    // ID tokens outlive their revocation by up to an hour, so auth_time is checked on every request.
    function hasValidSession() {
      let userPath = /databases/$(database)/documents/users/$(request.auth.uid);
      return !exists(userPath) || request.auth.token.auth_time >= get(userPath).data.get('minAuthTime', 0);
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId && hasValidSession();
    }

    match /households/{householdId} {
      function getHousehold() {
        return get(/databases/$(database)/documents/households/$(householdId)).data;
      }

      function isMember() {
        return request.auth != null && request.auth.uid in getHousehold().memberIds && hasValidSession();
      }

      function hasPro() {
        return getHousehold().entitlement == 'pro' && getHousehold().entitlementExpiresAt > request.time;
      }

      function isValidOwnDocument(documentId, extraKeys) {
        let data = request.resource.data;
        let expectedKeys = ['recordId', 'ownerId', 'keyVersion', 'updatedAt', 'payload'].concat(extraKeys);
        return data.keys().toSet() == expectedKeys.toSet()
          && data.recordId.matches('^[A-Za-z0-9-]{1,200}$')
          && data.ownerId == request.auth.uid
          && documentId == data.recordId + '_' + data.ownerId
          && data.keyVersion == getHousehold().keyVersion
          && data.updatedAt == request.time
          && data.payload is string
          && data.payload.size() <= 200000;
      }

      allow get: if isMember();

      // The first two lists mirror src/domain/collections.js.
      match /{collection}/{documentId} {
        function isEditable() {
          return collection in [
            'settings', 'profiles', 'debts', 'buckets', 'paychecks', 'assignments',
            'obligationAdjustments', 'meetings', 'nextMoves', 'questions', 'scenarios'
          ];
        }

        function isCreateOnly() {
          return collection in [
            'confirmations', 'balanceUpdates', 'rescueOverrides', 'agreements', 'agreementResponses'
          ];
        }

        function requiresPro() {
          return collection in ['agreements', 'agreementResponses', 'questions', 'scenarios'];
        }

        function canWriteRecord() {
          return isMember() && isValidOwnDocument(documentId, []) && (!requiresPro() || hasPro());
        }

        allow read: if (isEditable() || isCreateOnly()) && isMember();
        allow create: if (isEditable() || isCreateOnly()) && canWriteRecord();
        allow update: if isEditable() && canWriteRecord();
      }

      // An answer's recordId is the id of its question.
      match /answers/{documentId} {
        function getAnswerId(ownerId) {
          return documentId.split('_')[0] + '_' + ownerId;
        }

        function getAnswerPath(ownerId) {
          return /databases/$(database)/documents/households/$(householdId)/answers/$(getAnswerId(ownerId));
        }

        // Uses the id, not resource.data, because a transaction reads the answer before it exists.
        function isOwnAnswer() {
          return documentId == getAnswerId(request.auth.uid);
        }

        // Both answers must name each other, which excludes a partner who joins later.
        function isRevealedToCaller() {
          return resource.data.recipientId == request.auth.uid
            && get(getAnswerPath(request.auth.uid)).data.recipientId == resource.data.ownerId;
        }

        function canWriteAnswer() {
          return isMember()
            && hasPro()
            && isValidOwnDocument(documentId, ['recipientId'])
            && request.resource.data.recipientId != request.auth.uid
            && request.resource.data.recipientId in getHousehold().memberIds;
        }

        allow get: if isMember() && (isOwnAnswer() || isRevealedToCaller());
        allow create: if canWriteAnswer();
        allow update: if canWriteAnswer()
          && request.resource.data.recipientId == resource.data.recipientId
          && !exists(getAnswerPath(resource.data.recipientId));
      }
    }
  }
}
