import { databaseOn } from '../support/databaseOn';
import { draftExam } from '../support/scale';
import { connectTo, newFile } from '../support/sqlite';
import { loadPhone } from './phone';

const TEXT = 'Stroke scale assessment\nTag: Cama #4, 50% ñ? a=b+c 🚑';

describe.each([
  [
    'ios',
    'sms:&body=',
    { name: 'exams.sqlite', location: '/sandbox/Library/Exams' },
  ],
  ['android', 'sms:?body=', { name: 'exams.sqlite' }],
])('on %s', (platform, smsPrefix, databaseOptions) => {
  let phone, logs;
  beforeEach(() => {
    phone = loadPhone(platform);
    logs = ['log', 'info', 'warn', 'error'].map(level =>
      jest.spyOn(console, level),
    );
  });
  afterEach(() => {
    jest.useRealTimers();
    expect(logs.flatMap(log => log.mock.calls)).toEqual([]);
  });

  test('the messaging app gets the whole text in its link', async () => {
    await phone.device.shareByMessage(TEXT);
    const [[link]] = phone.Linking.openURL.mock.calls;
    const body = link.slice(smsPrefix.length);
    expect([link.slice(0, smsPrefix.length), decodeURIComponent(body)]).toEqual(
      [smsPrefix, TEXT],
    );
    expect(body).toMatch(/^[\w%]+$/);
    expect(phone.Share.share).not.toHaveBeenCalled();
  });

  test.each([
    [
      'Acceptance check 8: Share text, with the messaging app absent,',
      'canOpenURL',
      async () => false,
    ],
    [
      'when canOpenURL fails, Share text',
      'canOpenURL',
      () => Promise.reject(new Error(TEXT)),
    ],
    [
      'Case: when canOpenURL says yes and openURL fails, Share text',
      'openURL',
      () => Promise.reject(new Error(TEXT)),
    ],
  ])('%s opens the share sheet', async (_, call, behaviour) => {
    phone.Linking[call].mockImplementation(behaviour);
    expect(await phone.device.shareByMessage(TEXT)).toBe('opened');
    expect(phone.Share.share.mock.calls).toEqual([[{ message: TEXT }]]);
  });

  test('a cancelled share sheet is no error', async () => {
    phone.Share.share.mockResolvedValue({ action: 'dismissedAction' });
    expect(await phone.device.shareBySheet(TEXT)).toBe('opened');
    expect(phone.Linking.openURL).not.toHaveBeenCalled();
  });

  test('a PDF is made in private storage, shared as a file, and kept until the next one', async () => {
    await phone.device.sharePdf('<p>first</p>');
    await phone.device.sharePdf('<p>second</p>');
    const [file, ...others] = phone.files;
    expect(others).toEqual([]);
    expect(phone.generatePDF).toHaveBeenLastCalledWith({
      html: '<p>second</p>',
      fileName: 'stroke-scale-assessment',
      width: 595,
      height: 842,
      padding: 34,
      bgColor: '#FFFFFF',
    });
    expect(phone.shareFile).toHaveBeenLastCalledWith({
      url: `file://${file}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('deleting cached PDFs spares other files', async () => {
    phone.files.add(phone.inTemporary('image_cache'));
    await phone.device.sharePdf('<p></p>');
    await phone.device.deleteCachedPdfs();
    expect([...phone.files]).toEqual([phone.inTemporary('image_cache')]);
  });

  test.each([
    ['cannot be made', () => Promise.reject(new Error('PDF_WRITE_FAILED'))],
    ['was never written', async () => ({ filePath: '/missing.pdf' })],
  ])('a PDF that %s is a failure, and opens no sheet', async (_, behaviour) => {
    phone.generatePDF.mockImplementation(behaviour);
    await expect(phone.device.sharePdf('<p></p>')).rejects.toThrow();
    expect(phone.shareFile).not.toHaveBeenCalled();
  });

  test.each(['readDir', 'unlink'])(
    'when %s fails, no second PDF joins the earlier one',
    async call => {
      await phone.device.sharePdf('<p>first</p>');
      phone.fs[call].mockRejectedValue(new Error('EIO'));
      await expect(phone.device.sharePdf('<p>second</p>')).rejects.toThrow(
        'EIO',
      );
      expect(phone.generatePDF).toHaveBeenCalledTimes(1);
      expect(phone.shareFile).toHaveBeenCalledTimes(1);
    },
  );

  test('a PDF that never comes is a failure after 30 seconds', async () => {
    jest.useFakeTimers();
    phone.generatePDF.mockReturnValue(new Promise(() => {}));
    const failed = jest.fn();
    phone.device.sharePdf('<p></p>').catch(failed);
    await jest.advanceTimersByTimeAsync(29999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalled();
    expect(phone.shareFile).not.toHaveBeenCalled();
  });

  test('a PDF whose sheet fails is a failure, and the next launch can delete it', async () => {
    phone.shareFile.mockRejectedValue(new Error('not_available'));
    await expect(phone.device.sharePdf('<p></p>')).rejects.toThrow(
      'not_available',
    );
    expect(phone.files.size).toBe(1);
    const relaunched = loadPhone(platform);
    phone.files.forEach(file => relaunched.files.add(file));
    await relaunched.device.deleteCachedPdfs();
    expect([...relaunched.files]).toEqual([]);
  });

  test('a cancelled PDF sheet is no error', async () => {
    phone.shareFile.mockResolvedValue({
      success: false,
      dismissedAction: true,
    });
    expect(await phone.device.sharePdf('<p></p>')).toBe('opened');
  });

  test('the screen may lock again once keep-awake is turned off', () => {
    phone.device.keepAwake(false);
    expect(phone.keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
    expect(phone.keepAwake.activateKeepAwake).not.toHaveBeenCalled();
  });

  test('the database opens in its folder, and stores an exam', async () => {
    const database = databaseOn(connectTo(newFile()));
    phone.openAsync.mockResolvedValue({
      execute: async (...statement) => ({
        rows: await database.execute(...statement),
      }),
    });
    const storage = await phone.openStorage();
    await storage.saveExam(draftExam({ 9: 2 }));
    expect((await storage.load()).draft).toEqual(draftExam({ 9: 2 }));
    // Strictly: op-sqlite throws on a `location` that is present but undefined.
    expect(phone.openAsync.mock.calls).toStrictEqual([[databaseOptions]]);
  });

  test('keep-awake and the accessibility settings reach the platform', async () => {
    const listener = jest.fn();
    phone.device.watchAccessibility(listener);
    phone.device.keepAwake(true);
    await Promise.resolve();
    expect(listener.mock.calls.flat()).toEqual([
      { screenReader: true },
      { reduceMotion: false },
    ]);
    expect([
      phone.keepAwake.activateKeepAwake.mock.calls,
      phone.keepAwake.deactivateKeepAwake.mock.calls,
    ]).toEqual([[[]], []]);
  });
});

test('on Android, text with an ampersand goes to the sheet, where nothing cuts it', async () => {
  const phone = loadPhone('android');
  await phone.device.shareByMessage('Tag: A&E');
  expect([
    phone.Linking.openURL.mock.calls,
    phone.Share.share.mock.calls,
  ]).toEqual([[], [[{ message: 'Tag: A&E' }]]]);
});

test('on iOS, an ampersand is encoded with the rest of the link', async () => {
  const phone = loadPhone('ios');
  await phone.device.shareByMessage('A&E #4\n50% 🚑');
  expect(phone.Linking.openURL.mock.calls).toEqual([
    ['sms:&body=A%26E%20%234%0A50%25%20%F0%9F%9A%91'],
  ]);
});

test('on iOS, no database opens in a folder that could not be kept out of backups', async () => {
  const phone = loadPhone('ios');
  phone.fs.mkdir.mockRejectedValue(new Error('EPERM'));
  await expect(phone.openStorage()).rejects.toThrow('EPERM');
  expect(phone.openAsync).not.toHaveBeenCalled();
});

test('on iOS, the database folder is kept out of backups', async () => {
  const phone = loadPhone('ios');
  phone.openAsync.mockRejectedValue(new Error('unable to open database file'));
  await expect(phone.openStorage()).rejects.toThrow('unable to open');
  expect(phone.fs.mkdir.mock.calls).toEqual([
    ['/sandbox/Library/Exams', { NSURLIsExcludedFromBackupKey: true }],
  ]);
});
