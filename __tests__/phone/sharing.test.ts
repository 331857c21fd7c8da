import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PrintJob } from '../../src/platform/ports/sharing';

const mockNative = {
  convert: jest.fn(),
  cropImage: jest.fn(),
  open: jest.fn(),
  setString: jest.fn(),
};

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: mockNative.convert,
}));
jest.mock('@react-native-clipboard/clipboard', () => mockNative);
jest.mock('@react-native-community/image-editor', () => mockNative);
jest.mock('react-native-share', () => mockNative);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock(
  'react-native-fs',
  () => jest.requireActual('../support/phoneDisk').reactNativeFs,
);
jest.mock(
  'react-native-file-access',
  () => jest.requireActual('../support/phoneDisk').fileAccess,
);

const job = (name: string): PrintJob => ({
  name,
  html: `<img alt="${name}">`,
  paper: { width: 595.3, height: 841.9, margin: 56 },
  background: '#ffffff',
});

describe.each(['ios', 'android'] as const)('on %s', system => {
  let sharing: typeof import('../../src/platform/native/sharing').nativeSharing;
  let converted: string;

  beforeEach(() => {
    jest.resetModules();
    jest.requireActual('react-native').Platform.OS = system;
    sharing = jest.requireActual(
      '../../src/platform/native/sharing',
    ).nativeSharing;
    const { CachesDirectoryPath } = jest.requireMock('react-native-fs');
    mkdirSync(CachesDirectoryPath, { recursive: true });
    converted = `${CachesDirectoryPath}/PDF_1234.pdf`;

    // As PdfConverter.kt: one job at a time, a name of its own, and the page count as text.
    let converting = false;
    mockNative.convert.mockReset().mockImplementation(async ({ html }) => {
      if (converting)
        throw Object.assign(new Error(), { code: 'CONVERSION_IN_PROGRESS' });
      converting = true;
      await new Promise(resolve => setTimeout(resolve, 5));
      converting = false;
      const filePath = converted.replace(
        '1234',
        `${1233 + mockNative.convert.mock.calls.length}`,
      );
      writeFileSync(filePath, `%PDF ${html}`);
      return { filePath, numberOfPages: '1', base64: '' };
    });
    mockNative.open
      .mockReset()
      .mockResolvedValue({ success: true, message: '' });
  });

  afterEach(() => {
    jest.useRealTimers();
    rmSync(jest.requireActual('../support/phoneDisk').PHONE_DISK, {
      recursive: true,
    });
  });

  test('acceptance 10: the PDF of the HTML reaches the share sheet under the note’s name', async () => {
    const file = await sharing.printer.prepare(job('É #1'));
    expect(mockNative.convert).toHaveBeenCalledWith(
      expect.objectContaining({
        width: 595,
        height: 842,
        padding: 56,
        bgColor: '#ffffff',
      }),
    );
    expect(await file.handOver()).toBe(true);

    const [{ url, type }] = mockNative.open.mock.lastCall;
    expect([basename(fileURLToPath(url)), type]).toEqual([
      'É #1.pdf',
      'application/pdf',
    ]);
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(
      '%PDF <img alt="É #1">',
    );
    expect(existsSync(converted)).toBe(false);
  });

  test('a page that Android would print blank is not sent, and the pictures that it allows make none', async () => {
    mockNative.convert.mockRejectedValue(new Error());
    const pictures = 'A'.repeat((sharing.printer.mostPictureBytes * 4) / 3);
    await Promise.allSettled(
      [pictures, '字'.repeat(5_300_000)].map(html =>
        sharing.printer.prepare({ ...job('A'), html }),
      ),
    );
    expect(mockNative.convert.mock.calls.map(([{ html }]) => html[0])).toEqual(
      system === 'android' ? ['A'] : ['A', '字'],
    );
  });

  test('a picture is drawn again whole and no larger, and leaves no copy', async () => {
    const size = { width: 3000, height: 4000 };
    jest.requireActual('react-native').Image.getSize = async () => size;
    mockNative.cropImage.mockImplementation(async (_, asked) => {
      writeFileSync(converted, '');
      return { path: converted, base64: btoa(JSON.stringify(asked)) };
    });
    const drawn = async (side: number) =>
      JSON.parse(
        Buffer.from(
          await sharing.redraw(
            { uri: 'file:///a.heic' } as never,
            side,
            'image/jpeg',
          ),
        ).toString(),
      );
    expect(await drawn(1600)).toMatchObject({
      size,
      displaySize: { width: 1200, height: 1600 },
      format: 'jpeg',
    });
    expect((await drawn(5000)).displaySize).toEqual(size);
    expect(existsSync(converted)).toBe(false);
  });

  test('only iOS sets the margins itself', () => {
    expect(sharing.printer.setsMargins).toBe(system === 'ios');
  });

  test('two PDFs asked for at once each hold their own note', async () => {
    const files = await Promise.all(
      ['A', 'B'].map(name => sharing.printer.prepare(job(name))),
    );
    for (const file of files) await file.handOver();
    expect(
      mockNative.open.mock.calls.map(([{ url }]) =>
        readFileSync(fileURLToPath(url), 'utf8'),
      ),
    ).toEqual(['%PDF <img alt="A">', '%PDF <img alt="B">']);
  });

  test('a conversion that fails or never ends is told, and the next one works', async () => {
    const failure = { reason: 'export.refused.pdfFailed' };
    mockNative.convert.mockRejectedValueOnce({
      code: 'PDF_CONVERSION_TIMEOUT',
    });
    await expect(sharing.printer.prepare(job('A'))).rejects.toMatchObject(
      failure,
    );

    jest.useFakeTimers();
    mockNative.convert.mockReturnValueOnce(new Promise(() => {}));
    const endless = expect(
      sharing.printer.prepare(job('B')),
    ).rejects.toMatchObject(failure);
    await jest.advanceTimersByTimeAsync(120_000);
    await endless;
    jest.useRealTimers();

    expect(await (await sharing.printer.prepare(job('C'))).handOver()).toBe(
      true,
    );
  });

  test('text is shared with its title as the subject, and backing out is no failure', async () => {
    mockNative.open.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: 'CANCELED',
    });
    expect(await sharing.shareText({ title: 'Cords', text: 'Knots' })).toBe(
      false,
    );
    expect(mockNative.open).toHaveBeenCalledWith({
      message: 'Knots',
      subject: 'Cords',
      failOnCancel: false,
    });
  });

  test('text is copied, and what Android cannot carry is refused', async () => {
    await sharing.copy(Promise.resolve('Knots'));
    expect(mockNative.setString).toHaveBeenLastCalledWith('Knots');

    const text = 'x'.repeat(300_000);
    const results = await Promise.allSettled([
      sharing.copy(Promise.resolve(text)),
      sharing.shareText({ title: '', text }),
    ]);
    expect(
      results.map(
        result => result.status === 'rejected' && result.reason.reason,
      ),
    ).toEqual(
      system === 'android'
        ? ['export.refused.tooLongToCopy', 'export.refused.tooLongToShare']
        : [false, false],
    );
  });
});
