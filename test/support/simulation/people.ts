import { formatOf } from '../../../src/notes/formats';
import { nameKey } from '../../../src/notes/names';
import { folderOf, joinPath } from '../../../src/notes/paths';
import { editNotes } from '../../../src/store/edits';
import {
  addFolder,
  listFolders,
  renameFolder,
  trashFolder,
} from '../../../src/store/folders';
import { addNote } from '../../../src/store/notes';
import { emptyTrash, restoreNotes, trashNotes } from '../../../src/store/trash';
import { seededRandom } from '../../../src/utils/random';
import { Refusal } from '../../../src/utils/refusal';
import type { folderOn, LinkedDevice } from '../syncWorld';

// Few, so that they collide all the time.
const TITLES = ['Plan', 'plan', 'Moss', 'Café', 'Knots', 'Plan (2)'];
const FOLDERS = ['Work', 'Trips', 'work'];

export function diceFor(seed: number) {
  const random = seededRandom(seed);
  const below = (count: number) => Math.floor(random() * count);
  return {
    below,
    chance: (share: number) => random() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
export type Dice = ReturnType<typeof diceFor>;

const wordsIn = (text: string) => text.match(/\bw\d+\b/g) ?? [];

/** Every edit adds a word of its own. A word may go missing only if somebody deleted a note that showed it. */
export function wordLedger() {
  const owed = new Set<string>();
  let count = 0;
  return {
    write() {
      owed.add(`w${++count}`);
      return `w${count}\n`;
    },
    waive: (text: string) => wordsIn(text).forEach(word => owed.delete(word)),
    missingFrom(texts: string[]) {
      const present = new Set(texts.flatMap(wordsIn));
      return [...owed].filter(word => !present.has(word));
    },
  };
}
export type Ledger = ReturnType<typeof wordLedger>;

type Acts = Record<string, false | undefined | (() => unknown)>;

/** Does one of the possible acts, and gives its name. */
async function oneOf({ pick }: Dice, acts: Acts) {
  const name = pick(Object.keys(acts).filter(each => acts[each]));
  try {
    await (acts[name] as () => unknown)();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return name;
}

export async function userActs(
  device: LinkedDevice,
  dice: Dice,
  ledger: Ledger,
) {
  const { ws } = device;
  const notes = await device.rows();
  const note = dice.pick(notes);
  const trashed = dice.pick(await device.rows(true));
  const folder = dice.pick(await listFolders(ws));
  const [title, name] = [dice.pick(TITLES), dice.pick(FOLDERS)];
  const change = (edit: Parameters<typeof editNotes>[2]) =>
    note && (() => editNotes(ws, [note.id], edit));
  const type = change(({ text }) => text + ledger.write());
  return oneOf(dice, {
    [`adds ${title}`]: () =>
      addNote(ws, { format: 'markdown', title, text: ledger.write() }),
    [`edits ${note?.path}`]: type,
    [`types in ${note?.path}`]: type,
    [`goes on with ${note?.path}`]: type,
    [`renames ${note?.path} to ${title}`]: change(() => ({ title })),
    [`moves ${note?.path} to ${name}`]: change(() => ({ folder: name })),
    [`converts ${note?.path}`]:
      dice.chance(0.3) && change(() => ({ format: 'plain' })),
    [`attaches to ${note?.path}`]:
      dice.chance(0.4) &&
      note?.path.endsWith('.md') &&
      (() => device.attach(note.path, 'photo.png', `${dice.below(1e9)}`)),
    [`trashes ${note?.path}`]:
      note &&
      (() => trashNotes(ws, [note.id]).then(() => ledger.waive(note.text))),
    [`restores ${trashed?.path}`]:
      trashed && (() => restoreNotes(ws, [trashed.id])),
    'empties the Trash': trashed && (() => emptyTrash(ws)),
    [`makes ${name}`]: dice.chance(0.4) && (() => addFolder(ws, name)),
    [`renames ${folder?.path}/ to ${name}`]:
      folder && (() => renameFolder(ws, folder.id, name)),
    [`trashes ${folder?.path}/`]:
      dice.chance(0.4) &&
      folder &&
      (async () => {
        await trashFolder(ws, folder.id);
        for (const { path, text } of notes) {
          if (nameKey(path).startsWith(nameKey(`${folder.path}/`)))
            ledger.waive(text);
        }
      }),
  });
}

export function outsiderActs(
  remote: ReturnType<typeof folderOn>,
  dice: Dice,
  ledger: Ledger,
) {
  const files = remote.all();
  const paths = Object.keys(files).filter(
    path => formatOf(path) && files[path],
  );
  const path = dice.pick(paths);
  const folder = dice.pick(['', 'Inbox', folderOf(dice.pick(paths) ?? '')]);
  const to = joinPath(folder, `${dice.pick(TITLES)}.md`);
  const isFree = paths.every(other => nameKey(other) !== nameKey(to));
  const exists = path !== undefined;
  const edit = exists && (() => remote.put(path, files[path] + ledger.write()));
  return oneOf(dice, {
    [`adds ${to}`]: isFree && (() => remote.put(to, ledger.write())),
    [`edits ${path}`]: edit,
    [`goes on with ${path}`]: edit,
    [`saves ${path} as a new file`]:
      edit &&
      (() => {
        remote.remove(path);
        // Where two files had that name, the save lands on the other one.
        ledger.waive(remote.all()[path] ?? '');
        edit();
      }),
    [`moves ${path} to ${to}`]:
      exists && isFree && (() => remote.move(path, to)),
    [`copies ${path} to ${to}`]:
      exists && isFree && (() => remote.put(to, files[path])),
    [`deletes ${path}`]:
      exists &&
      (() => {
        ledger.waive(files[path]);
        remote.remove(path);
      }),
  });
}
