import { describe, test } from 'node:test';
import { expect } from 'expect';
import { NOTE_FORMATS } from '../../src/notes/formats';
import { editorUnderTest } from '../support/editorPage';
import { eventually } from '../support/steps';

const start = editorUnderTest();

for (const format of NOTE_FORMATS) {
  describe(`a ${format} note`, () => {
    test('completes a link, and creates a note that is picked', async () => {
      const host = await start();
      await host.open(format, 'See');
      await host.type(' [[forg');
      await eventually(async () =>
        expect(await host.page.getByRole('option').allTextContents()).toEqual([
          'Forgetting curveLearning',
          'Why we forget namesLearning',
          'Create “forg”',
        ]),
      );
      await host.type('{ArrowDown}{Enter} and [[Sleep{Enter}');
      await host.holds('See [[Why we forget names]] and [[Sleep]]');
      await host.hears('create', { title: 'Sleep' });

      await host.type(' ');
      await host.ask('run', 'wikiLink');
      await host.page.getByRole('option', { name: 'Active recall' }).click();
      await host.holds(
        'See [[Why we forget names]] and [[Sleep]] [[Active recall]]',
      );
    });

    test('opens a link straight after it is typed, by tap or key, and still lets it be edited', async () => {
      const host = await start('phone');
      await host.open(format, '[[Active recall#Why|why]]');
      await host.type(' [[B]]');
      await host.page.locator('.unresolved').tap();
      await host.hears('follow', { kind: 'wiki', target: 'B', anchor: null });

      await host.type('{ArrowLeft}{ArrowLeft}ee{Mod+Enter}');
      await host.hears('follow', { target: 'Bee' });
      await host.ask('blur');
      await host.page.getByRole('link', { name: /why$/ }).tap();
      await host.hears('follow', { target: 'Active recall', anchor: 'Why' });

      await host.page.mouse.click(360, 16);
      await host.type('!');
      await host.holds('[[Active recall#Why|why]] [[Bee]]!');
    });

    test('drops and doubles nothing while an input method is composing', async () => {
      const host = await start();
      await host.configure({ mode: 'split' });
      await host.open(format, 'First\n\n[[Deep sleep]] #tag');
      await host.type(' ');
      const input = await host.page.context().newCDPSession(host.page);
      const compose = (text: string) =>
        input.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      for (const steps of [
        ['ㅎ', '하', '한'],
        ['に', 'にほん', '日本'],
      ]) {
        for (const step of steps) {
          await compose(step);
          await host.ask('refresh');
          await host.configure({ mode: 'split', dark: step.length > 1 });
          await eventually(async () =>
            expect((await host.text()).endsWith(step)).toBe(true),
          );
        }
        await host.replace((await host.text()).replace('First', 'First!'));
        await input.send('Input.insertText', { text: steps[2] });
      }
      await compose('ご');
      await host.ask('blur');
      await host.holds('First!!\n\n[[Deep sleep]] #tag 한日本ご');
    });

    test('keeps 500 undo steps of its own across other notes, and never undoes to a blank page', async () => {
      const host = await start();
      const noteId = 'first';
      await host.open(format, 'Start', { noteId });
      await host.repeat(500, 'insertText', { noteId, text: 'x' });
      const written = await host.content();
      await host.open(format, 'Another');
      await host.type(' note{Mod+z}{Mod+z}{Mod+z}{Mod+z}{Mod+z}{Mod+z}');
      await host.holds('Another');

      await host.open(format, written.body, { noteId });
      await host.repeat(499, 'run', 'undo');
      await host.holds('Start\n\nx');
      await host.type('{Mod+z}{Mod+z}');
      await host.holds('Start');
      await host.hears('toolbar', { canUndo: false, canRedo: true });
      await host.type('{Mod+Shift+Z}');
      await host.holds('Start\n\nx');
    });

    test('takes an outside change as one undo step, keeps the cursor, and refuses one that missed some typing', async () => {
      const host = await start();
      await host.open(format, 'teh first\n\nteh middle of teh');
      await host.type('{ArrowLeft}'.repeat(7) + 's');
      await host.holds('teh first\n\nteh middles of teh');
      expect(await host.replace('the first\n\nthe middle of the', 0)).toBe(
        false,
      );
      expect(
        await host.replace('a first\n\na middles of it\n\nA new last'),
      ).toBe(true);
      await host.type('t');
      await host.holds('a first\n\na middlest of it\n\nA new last');
      await host.type('{Mod+z}{Mod+z}');
      await host.holds('teh first\n\nteh middles of teh');
    });

    test('revises dictated words in place, keeps typed text, and undoes an utterance at once', async () => {
      const host = await start();
      await host.open(format, 'Today:', { focus: false });
      const say = async (utterance: number, ...guesses: string[]) => {
        for (const text of guesses)
          await host.ask('dictate', { noteId: host.noteId, utterance, text });
      };
      await say(1, 'by', 'by flower', 'buy flower', 'buy flour.');
      await say(2, 'Than', 'Than bake', 'Then bake', 'Then bake it');
      await host.holds('Today: buy flour. Then bake it');
      await host.ask('focus', {});
      await host.type('{Mod+z}');
      await host.holds('Today: buy flour.');

      await say(3, 'Need', 'Need it');
      await host.page.keyboard.insertText(' (twice)');
      await say(3, 'Knead it well');
      await host.type('{Mod+z}');
      await host.holds('Today: buy flour. (twice)');
      await host.type('{Mod+z}{Mod+z}');
      await host.holds('Today:');
      await host.type('{Mod+Shift+Z}'.repeat(3) + '{End}');
      await host.holds('Today: buy flour. Knead it well (twice)');

      await say(4, 'then rest');
      await host.type('!' + '{ArrowLeft}'.repeat(5) + 'do ');
      await say(4, 'then rest it');
      await host.holds(
        'Today: buy flour. Knead it well (twice) then do rest it!',
      );
    });

    test('replaces only the part that was sent to the assistant, after more typing or a cut', async () => {
      const host = await start();
      await host.open(
        format,
        'Teh **bold** [[Plan]] are good.\n\nTeh rest stays.',
      );
      const { noteId } = host;
      const sent = (await host.ask('capture', { noteId, limit: 38 }))!;
      expect(sent).toMatchObject({
        text: 'Teh **bold** [[Plan]] are good.',
        cut: true,
        selected: false,
      });
      await host.type(' More.');
      const result = {
        noteId,
        id: sent.id,
        text: 'The **bold** [[Plan]] is good.',
        how: 'replace',
      } as const;
      expect(
        await host.ask('writePassage', { ...result, expected: 'other words' }),
      ).toBe(false);
      expect(
        await host.ask('writePassage', { ...result, expected: sent.text }),
      ).toBe(true);
      await host.holds(
        'The **bold** [[Plan]] is good.\n\nTeh rest stays. More.',
      );
      await host.type('{Mod+z}{Shift+Home}');

      const chosen = (await host.ask('capture', { noteId, limit: 38 }))!;
      expect(await host.ask('readPassage', { noteId, id: chosen.id })).toBe(
        'Teh rest stays. More.',
      );
      await host.ask('writePassage', {
        noteId,
        id: chosen.id,
        text: '- one',
        how: 'after',
        expected: '',
      });
      await host.holds(
        'Teh **bold** [[Plan]] are good.\n\nTeh rest stays. More.\n\n- one',
      );
    });

    test('hands over a pasted file, shows the media that comes back, and opens it on a tap', async () => {
      const host = await start();
      await host.open(format, '');
      await host.body.evaluate(body => {
        const clipboardData = new DataTransfer();
        clipboardData.items.add(
          new File(['knots'], 'cord.png', { type: 'image/png' }),
        );
        body.dispatchEvent(
          new ClipboardEvent('paste', { clipboardData, bubbles: true }),
        );
      });
      await host.hears('offerFiles', {
        files: [{ id: 0, name: 'cord.png', size: 5 }],
      });
      expect(atob(await host.ask('readFile', { id: 0, from: 1, to: 4 }))).toBe(
        'not',
      );

      const links = [
        { kind: 'image', path: 'media/a cord (1).png', label: 'Cord' } as const,
      ];
      await host.ask('insertMedia', { noteId: host.noteId, links });
      await host.type('Below');
      expect(await host.text()).toMatch(
        /^!\[Cord\]\(media\/a%20cord%20%281%29\.png\)\n+Below$/,
      );
      await host.page.getByRole('img', { name: 'Cord' }).click();
      await host.hears('showImage', { label: 'Cord' });
    });

    test('has no links in code, and lets Tab out of the text after Escape', async () => {
      const host = await start();
      await host.open(format, '[[A]] `[[B]]`\n\n```\n\n[[C]] #d\n```\n\n- e');
      const links = () => host.body.locator('a, .tag').allTextContents();
      expect(await links()).toEqual(['A']);
      await host.type('{Enter}{Enter}```{Enter}[[F]]{Escape}{Tab}');
      await host.hears('focused', { focused: false });
      await eventually(async () => expect(await links()).toEqual(['A']));
    });

    test('changes in no way while read-only, and still forwards shortcuts', async () => {
      const host = await start();
      await host.open(format, '- [ ] Kept', { readOnly: true });
      await host.type('x{Backspace}{Enter}{Mod+b}{Mod+Enter}{Mod+k}{Tab}');
      await host.paste({ 'text/plain': 'y' });
      await host.ask('run', 'heading');
      for (const box of await host.page.getByRole('checkbox').all()) {
        await box.click();
        expect(await box.isChecked()).toBe(false);
      }
      await host.hears('shortcut', 'Mod-k');
      expect(host.told('changed')).toEqual([]);
    });

    const sentence =
      'A cord keeps its knots in order, and a reader runs a thumb along them. ';
    for (const [kind, body] of Object.entries({
      '1 MB': `${sentence.repeat(8).trim()}\n\n`.repeat(1850) + 'End',
      'one very long line': sentence.repeat(3000) + 'End',
    })) {
      test(`of ${kind} is edited near its end with nothing cut off and no jump`, async () => {
        const host = await start();
        await host.open(format, body);
        const cursorTop = () =>
          host.page.evaluate(
            () => getSelection()!.getRangeAt(0).getBoundingClientRect().top,
          );
        await host.type(' of');
        const before = await cursorTop();
        await host.type(' it{Backspace}{Backspace}all');
        expect((await host.text()) === `${body} of all`).toBe(true);
        expect(before).toBeGreaterThan(0);
        expect(before).toBeLessThan(900);
        expect(Math.abs((await cursorTop()) - before)).toBeLessThan(30);
      });
    }
  });
}
