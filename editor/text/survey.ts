import {
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Text,
  type Transaction,
} from '@codemirror/state';
import { Decoration, ViewPlugin } from '@codemirror/view';
import { scanText } from '../../src/notes/scan/blocks';
import { labelKey } from '../../src/notes/scan/links';
import type { Span } from '../../src/notes/types';
import { afterPause } from '../dom';

type Format = 'markdown' | 'plain';

const place = Decoration.mark({});

const placesOf = (spans: Span[]) =>
  Decoration.set(
    spans.flatMap(({ from, to }) => (from < to ? place.range(from, to) : [])),
    true,
  );

function surveyOf(doc: Text, format: Format) {
  const { headings, code, comments, labels } = scanText(doc.toString(), format);
  return {
    stale: false,
    labels,
    headings: placesOf(headings),
    literal: placesOf(code.concat(comments)),
  };
}

type Survey = ReturnType<typeof surveyOf>;

const surveyed = StateEffect.define<Survey>();

const survey = StateField.define<Survey>({
  create: ({ doc }) => surveyOf(doc, 'markdown'),
  update: ({ stale, labels, headings, literal }, change) =>
    change.effects.find(effect => effect.is(surveyed))?.value ?? {
      stale: stale || mayReshape(change),
      labels,
      headings: headings.map(change.changes),
      literal: literal.map(change.changes),
    },
});

/** Ordinary typing makes and unmakes no heading, code, comment or definition. */
function mayReshape({ changes, startState, state }: Transaction) {
  let may = false;
  changes.iterChanges((fromBefore, toBefore, from, _, inserted) => {
    const changed =
      startState.sliceDoc(fromBefore, toBefore) + inserted.toString();
    may ||=
      /[#\n%<>`~$[]/.test(changed) ||
      /^.?[#=`~[]|^-+$/.test(state.doc.lineAt(from).text);
  });
  return may;
}

/** What only a reading of the whole note can tell. It moves with each edit, and is read again at a pause. */
export const surveying = (format: Format, onRead: () => void): Extension => [
  survey.init(({ doc }) => surveyOf(doc, format)),
  ViewPlugin.define(view => {
    const readSoon = afterPause(
      () => (view.state.doc.length < 20_000 ? 50 : 800),
      () => {
        if (!view.dom.isConnected) return;
        view.dispatch({
          effects: surveyed.of(surveyOf(view.state.doc, format)),
        });
        onRead();
      },
    );
    const update = () => void (view.state.field(survey).stale && readSoon());
    return { update };
  }),
];

export const addressOfLabel = (state: EditorState, label: string) =>
  state.field(survey).labels.get(labelKey(label));

/** Whether the character at a place is in code or in a comment. */
export function isInCode(state: EditorState, at: number) {
  const { value, from } = state.field(survey).literal.iter(at + 1);
  return value !== null && from <= at;
}

/** The index of the last heading that starts at or before a place, or -1. */
export function headingBefore(state: EditorState, at: number) {
  let index = -1;
  state.field(survey).headings.between(0, at, () => void index++);
  return index;
}
