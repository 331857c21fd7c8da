// Finding words in Chinese and Japanese without a dictionary: phones have no Intl.Segmenter.
import type { SmallWord } from './languages';

const roles = (role: SmallWord, words: Iterable<string>) =>
  Array.from(words, word => [word, role] as const);

/** These are words wherever they stand. */
const SURE = new Map([
  ...roles('preposition', ['的', '中的', '下的', '上的', '里的']),
  ...roles('and', ['和', '与', '及', '以及']),
  ...roles('other', '了是或也就都我你他她它这那把被很吗呢吧啊却又但让'),
  ...roles(
    'other',
    `我们 你们 他们 它们 自己 本文 文章 这篇 介绍 可以 可能 需要 应该 必须 能够 因为 所以 因此 如果 虽然 但是 不过 而且 并且 或者 然后 那么 这样 这个
     这些 这种 这里 那个 那些 一个 一些 一种 一下 一样 一直 比如 例如 其实 其中 其他 已经 没有 不是 就是 还是 只是 只有 只要 不会 不能 非常 比较 通过
     对于 关于 由于 为了 用于 用来 进行 之后 之前 之间 以后 时候 现在 今天 昨天 明天 早上 上午 下午 晚上 上周 下周 最近 首先 最后 下面 上面 如下 以下 很多 什么 怎么 知道 觉得 当然 甚至
     同时 称为 作为 包括 给出 讨论 基于 根据 除了 所有 每个 是否 通常 不同 直接`.split(
      /\s+/,
    ),
  ),
]);
/** These hold a sure word, but are words of their own. */
const WHOLE = new Set(
  '目的 了解 参与 涉及 及时 普及 和平 和谐 饱和 温和 成就 就业 首都 成都 京都 都市 自我 吉他 把握 被动 酒吧 转让'.split(
    ' ',
  ),
);
/** These are words only where no neighbour makes a longer one with them. */
const UNSURE = new Set(
  '在中对为有会到上下时不要能来去从用以将而并等个一地得里着过还更最再才只给向于之其该各每某此当即则可做说看想没已请由比像如',
);

const PARTICLES = new Map([
  ...roles(
    'preposition',
    'の な を で に での への との からの による における という についての のための できる する した'.split(
      ' ',
    ),
  ),
  ...roles('and', 'とや'),
]);

export const hiraganaRole = (run: string) => PARTICLES.get(run) ?? 'other';

export const isJapanese = (text: string) =>
  (text.match(/[\u3041-\u3096]/g)?.length ?? 0) * 8 >
  (text.match(/[\u4e00-\u9fff]/g)?.length ?? 0);

export interface ChineseWord {
  text: string;
  role?: SmallWord;
}

/** Picks the pairs that are together seen most. Most Chinese words have two characters, and a spare one is a suffix. */
function inPairs(
  characters: readonly string[],
  timesSeen: (pair: string) => number,
): ChineseWord[] {
  const best = new Array<number>(characters.length + 2).fill(0);
  const paired: boolean[] = [];
  for (let at = characters.length - 1; at >= 0; at--) {
    const alone = best[at + 1] + (UNSURE.has(characters[at]) ? 0.9 : 0);
    const together =
      at + 1 < characters.length
        ? best[at + 2] +
          Math.log(1 + timesSeen(characters[at] + characters[at + 1]))
        : -1;
    paired[at] = together >= alone;
    best[at] = Math.max(alone, together);
  }
  const words: ChineseWord[] = [];
  for (let at = 0; at < characters.length; at++) {
    const text = characters[at];
    const last = words.at(-1);
    if (paired[at]) words.push({ text: text + characters[++at] });
    else if (UNSURE.has(text)) words.push({ text, role: 'other' });
    else if (last && !last.role) last.text += text;
    else words.push({ text });
  }
  return words;
}

export function chineseWords(
  run: string,
  timesSeen: (pair: string) => number,
): ChineseWord[] {
  const characters = Array.from(run);
  const words: ChineseWord[] = [];
  let from = 0;
  for (let at = 0; at < characters.length; at++) {
    const pair = characters[at] + (characters[at + 1] ?? '');
    const text = WHOLE.has(pair) || SURE.has(pair) ? pair : characters[at];
    if (!WHOLE.has(text) && !SURE.has(text)) continue;
    words.push(...inPairs(characters.slice(from, at), timesSeen), {
      text,
      role: SURE.get(text),
    });
    from = at + text.length;
    at = from - 1;
  }
  return words.concat(inPairs(characters.slice(from), timesSeen));
}
