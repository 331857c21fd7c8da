import { zipSync } from 'fflate';
import { explain } from '../../src/locales/explain';
import { MEGABYTE } from '../../src/notes/limits';
import { importFiles } from '../../src/store/transfer/importFiles';
import { docxOf, pickedFiles } from '../../test/support/documents';
import { freshWorkspace } from '../support/store';

describe('a file that cannot be read is named with the cause, and the rest arrive', () => {
  function compoundFile(stream: string) {
    const file = Buffer.alloc(2048);
    file.write('d0cf11e0a1b11ae1', 'hex');
    file.write(stream, 1024 + 128, 'utf16le');
    return file;
  }
  function understated() {
    const docx = Buffer.from(docxOf(' '.repeat(8 * MEGABYTE)));
    const SIZE_BEFORE_NAME = 22;
    docx.writeUInt32LE(
      100,
      docx.lastIndexOf('word/document.xml') - SIZE_BEFORE_NAME,
    );
    return docx;
  }

  test.each([
    ['empty', () => '', /damaged/],
    ['text', () => 'Dear reader', /not a Word document/],
    ['cut short', () => docxOf('<w:p/>').subarray(0, 300), /damaged/],
    [
      'another kind of ZIP',
      () => zipSync({ 'a.txt': Buffer.from('a') }),
      /not a Word document/,
    ],
    ['with broken XML', () => docxOf('<w:p>'), /damaged/],
    [
      'nested without end',
      () => docxOf('<w:sdt>'.repeat(50_000) + '</w:sdt>'.repeat(50_000)),
      /damaged/,
    ],
    [
      'locked',
      () => compoundFile('EncryptedPackage'),
      /locked with a password/,
    ],
    ['of Word 97', () => compoundFile('WordDocument'), /Word 97/],
    [
      'that unpacks to too much',
      () => docxOf(' '.repeat(33 * MEGABYTE)),
      /more than 32 MB/,
    ],
    [
      'of millions of tags',
      () => docxOf('<w:p/>'.repeat(2_000_000)),
      /too long/,
    ],
    ['that unpacks to more than it says', understated, /damaged/],
  ])('%s', async (_name, make, cause) => {
    const report = await importFiles(
      await freshWorkspace(),
      pickedFiles({ 'Bad.DOCX': make(), 'Good.docx': docxOf('<w:p/>') }),
    );
    expect(report).toMatchObject({
      notes: 1,
      left: 0,
      skipped: [{ path: 'Bad.DOCX', kind: 'brokenDocument' }],
    });
    expect(explain(report.skipped[0].detail)).toMatch(cause);
  });
});
