import { deleteDatabase, readDatabase, writeDatabase } from '~/db/database';
import { findTextSetting, saveSettings } from '~/db/settings';

const readSetting = () => readDatabase((db) => findTextSetting(db, 'key'));

it('rolls back a transaction whose work rejects', async () => {
  const transaction = writeDatabase(async (db) => {
    await saveSettings(db, { key: 'value' });
    throw new Error('Injected failure');
  });

  await expect(transaction).rejects.toThrow('Injected failure');
  expect(await readSetting()).toBeUndefined();
});

it('runs overlapping transactions in call order', async () => {
  await Promise.all(
    ['first', 'second'].map((value) => writeDatabase((db) => saveSettings(db, { key: value }))),
  );

  expect(await readSetting()).toBe('second');
});

it('opens an empty database after deleteDatabase', async () => {
  await writeDatabase((db) => saveSettings(db, { key: 'value' }));

  await deleteDatabase();

  expect(await readSetting()).toBeUndefined();
});
