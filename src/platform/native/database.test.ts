import { createDatabase } from './database';

it('returns the rows of a parameterised query', async () => {
  const database = createDatabase({ execute: async (_sql, [id]) => ({ rows: [{ id }] }) });

  expect(await database.execute('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
});

it('passes all statements to one batch', async () => {
  const executeBatch = jest.fn();

  await createDatabase({ executeBatch }).executeBatch(['SELECT 1', 'SELECT 2']);

  expect(executeBatch).toHaveBeenCalledWith([['SELECT 1'], ['SELECT 2']]);
});
