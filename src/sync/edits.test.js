import fc from 'fast-check';

import { mergeEdits } from './edits';
import { mergeDocuments } from './records';

const editArbitrary = fc.record({
  time: fc.nat(3),
  actionId: fc.uuid(),
  isCreation: fc.boolean(),
  fields: fc.dictionary(fc.constantFrom('name', 'minimum', 'dueDay'), fc.nat(), { minKeys: 1 }),
});
const editsArbitrary = fc.uniqueArray(editArbitrary, { selector: (edit) => edit.actionId });

const mergeOneByOne = (edits) => edits.reduce((mergedEdits, edit) => mergeEdits(mergedEdits, [edit]), []);
const assertForAllEdits = (assertion) => fc.assert(fc.property(editsArbitrary, assertion), { seed: 1 });

test('gives the same result in reverse order', () => {
  assertForAllEdits((edits) => {
    expect(mergeOneByOne([...edits].reverse())).toEqual(mergeOneByOne(edits));
  });
});

test('ignores replayed edits', () => {
  assertForAllEdits((edits) => {
    expect(mergeOneByOne([...edits, ...edits])).toEqual(mergeOneByOne(edits));
  });
});

test('drops nothing that the record is built from', () => {
  const buildRecord = (edits) => mergeDocuments('visa', [{ ownerId: 'alex', receivedAt: null, edits }]);

  assertForAllEdits((edits) => {
    expect(buildRecord(mergeOneByOne(edits))).toEqual(buildRecord(edits));
  });
});
