import { getDocs } from 'firebase/firestore/lite';

import { listDocuments } from './databaseDownload';

jest.mock('firebase/firestore/lite', () => ({
  collection: jest.fn(),
  getDocs: jest.fn(),
  limit: jest.fn(),
  orderBy: jest.fn(),
  query: jest.fn(),
}));

const requestPage = () => listDocuments({}, 'household', 'debts', { pageSize: 2 });

beforeEach(() => jest.useFakeTimers());

test('rejects with unreachable after 30 seconds without a response', async () => {
  getDocs.mockReturnValue(new Promise(() => {}));
  const request = requestPage();

  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test("maps the code 'unknown', which the Lite SDK reports offline, to unreachable", async () => {
  getDocs.mockRejectedValue({ code: 'unknown' });

  await expect(requestPage()).rejects.toMatchObject({ code: 'unreachable' });
});
