import { RECORD_COLLECTIONS } from '../domain/collections';
import { decryptDocument } from './documents';

const SAMPLE_SIZE = 3;

/**
 * Tests `householdKey` against a sample of the household's server documents, and writes nothing.
 * Resolves with 'match', 'mismatch', or 'noDocuments' if the server holds nothing to test it on.
 */
export async function checkHouseholdKey({ services, householdId, householdKey }) {
  let hasUnreadableDocument = false;

  for (const collection of RECORD_COLLECTIONS) {
    const page = await services.database.listDocuments(householdId, collection, { pageSize: SAMPLE_SIZE });
    for (const document of page.documents) {
      const { status } = decryptDocument(document, { householdId, householdKey });
      if (status === 'readable' || status === 'newerFormat') return 'match';
      if (status === 'unreadable') hasUnreadableDocument = true;
    }
  }
  return hasUnreadableDocument ? 'mismatch' : 'noDocuments';
}
