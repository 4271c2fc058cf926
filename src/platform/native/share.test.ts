import { createShare } from './share';

const FILE = {
  fileName: 'ledger.csv',
  mimeType: 'text/csv',
  bytes: new TextEncoder().encode('\uFEFFSiân,£5.00'),
};

const dismissedShareSheet = {
  async open({ failOnCancel = true }) {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  },
};

it('shares text as the message', async () => {
  const open = jest.fn();

  await createShare({ open }).shareText('Join Thursday Fives');

  expect(open.mock.lastCall[0].message).toBe('Join Thursday Fives');
});

it('encodes non-ASCII file content without loss', async () => {
  const open = jest.fn();

  await createShare({ open }).shareFile(FILE);

  const expectedBase64 = Buffer.from(FILE.bytes).toString('base64');
  expect(open.mock.lastCall[0].urls).toEqual([`data:text/csv;base64,${expectedBase64}`]);
});

it('replaces path separators in the file name', async () => {
  const open = jest.fn();

  await createShare({ open }).shareFile({ ...FILE, fileName: 'Fives 26/27.csv' });

  expect(open.mock.lastCall[0].filenames).toEqual(['Fives 26-27.csv']);
});

it('resolves when sharing text is dismissed', async () => {
  await expect(createShare(dismissedShareSheet).shareText('Text')).resolves.toBeUndefined();
});

it('resolves when sharing a file is dismissed', async () => {
  await expect(createShare(dismissedShareSheet).shareFile(FILE)).resolves.toBeUndefined();
});
