import expectedResults from './fixtures/expected.json';
import {listAddedClients, planImport, readFixture} from './planImport';

describe.each(Object.entries(expectedResults))('%s', (fileName, {clients, skippedRowCount}) => {
  test('gives the expected clients', async () => {
    expect(await listAddedClients(readFixture(fileName))).toEqual(clients);
  });

  test('reports its unusable rows', async () => {
    const {invalidEntries} = await planImport(readFixture(fileName));

    expect(invalidEntries).toHaveLength(skippedRowCount);
  });

  test('adds nothing when it is imported again', async () => {
    const existingClients = clients.map((client, clientIndex) => ({id: `client-${clientIndex}`, ...client}));

    expect(await listAddedClients(readFixture(fileName), existingClients)).toEqual([]);
  });
});
