import { useState, type ReactNode } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { explain } from '../locales/explain';
import type { Shortcut } from '../platform/ports/shell';
import type { Glyph } from '../theme/glyphs';
import { observable } from '../utils/observable';
import { Refusal } from '../utils/refusal';
import { requiredContext } from './required';

export interface ToastRequest {
  message: string;
  failure?: boolean;
  action?: { label: string; run: () => unknown };
}

export interface MenuItem {
  label: string;
  run: () => unknown;
  icon?: Glyph;
  detail?: string;
  shortcut?: Shortcut;
  checked?: boolean;
  danger?: boolean;
  disabled?: boolean;
  /** Draws a line above this item. */
  divided?: boolean;
}

export interface MenuRequest {
  title: string;
  items: readonly MenuItem[];
  /** The press that opened it. On a wide screen the menu appears beside that control. */
  from?: GestureResponderEvent;
}

export interface Answer<Value> {
  label: string;
  value: Value;
  danger?: boolean;
}

interface Question {
  title: string;
  message?: string;
}

export interface PromptRequest extends Question {
  label: string;
  confirm: string;
  initial?: string;
  maxLength?: number;
  /** Acts on the text while the dialog is open, so that a refusal shows beside the field and the text is kept. */
  submit?: (text: string) => Promise<unknown>;
}

export type DialogRequest =
  | (Question & {
      kind: 'choice';
      answers: readonly Answer<unknown>[];
      settle: (value: unknown) => void;
    })
  | (PromptRequest & { kind: 'prompt'; settle: (value: unknown) => void });

export interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LayerEntry {
  id: string;
  label: string;
  dim: boolean;
  content: ReactNode;
  onClose: () => void;
}

function createOverlay() {
  const shown = {
    layers: observable<readonly LayerEntry[]>([]),
    toast: observable<ToastRequest | null>(null),
    /** A button that floats over the page. A toast stays above it. */
    floating: observable<View | null>(null),
    menu: observable<(MenuRequest & { anchor?: Anchor }) | null>(null),
    dialog: observable<DialogRequest | null>(null),
    sheet: observable<ReactNode>(null),
  };

  function ask<Value>(
    request: (settle: (value: unknown) => void) => DialogRequest,
  ) {
    shown.dialog.get()?.settle(null);
    return new Promise<Value | null>(resolve => {
      shown.dialog.set(
        request(value => {
          shown.dialog.set(null);
          resolve(value as Value | null);
        }),
      );
    });
  }

  /** Resolves to the chosen answer's value, or to null on Cancel. The last answer is the main one. */
  const choose = <Value,>(
    question: Question & { answers: readonly Answer<Value>[] },
  ) => ask<Value>(settle => ({ ...question, kind: 'choice', settle }));

  function fail(error: unknown) {
    if (!(error instanceof Refusal)) console.error(error);
    shown.toast.set({ message: explain(error), failure: true });
  }

  return {
    shown,
    choose,
    /** Shows a sheet from code that draws nothing itself, such as a command. */
    present: (draw: (close: () => void) => ReactNode) => {
      // One that closes late must not close another that has taken its place.
      const sheet = draw(() => {
        if (shown.sheet.get() === sheet) shown.sheet.set(null);
      });
      shown.sheet.set(sheet);
    },
    toast: (message: string, action?: ToastRequest['action']) =>
      shown.toast.set({ message, action }),
    fail,
    /** Starts work from a press, and shows its failure if it has one. */
    attempt: (work: () => unknown) => {
      new Promise(resolve => resolve(work())).catch(fail);
    },
    confirm: async ({
      confirm,
      danger,
      ...question
    }: Question & { confirm: string; danger?: boolean }) =>
      (await choose({
        ...question,
        answers: [{ label: confirm, value: true, danger }],
      })) ?? false,
    /** Resolves to the trimmed text, or to null on Cancel. */
    prompt: (request: PromptRequest) =>
      ask<string>(settle => ({ ...request, kind: 'prompt', settle })),
    menu: ({ from, ...request }: MenuRequest) => {
      const open = (anchor?: Anchor) => shown.menu.set({ ...request, anchor });
      if (from?.type === 'contextmenu') {
        const { pageX, pageY } = from.nativeEvent;
        open({ x: pageX, y: pageY, width: 0, height: 0 });
      } else if (from?.currentTarget?.measureInWindow) {
        from.currentTarget.measureInWindow((x, y, width, height) =>
          open({ x, y, width, height }),
        );
      } else {
        open();
      }
    },
  };
}

export type Overlay = ReturnType<typeof createOverlay>;

const [OverlayContext, useOverlay] = requiredContext<Overlay>('Overlay');

export { useOverlay };

/** Toasts, questions and menus that any code can raise. `OverlayHost` draws them. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlay] = useState(createOverlay);
  return <OverlayContext value={overlay}>{children}</OverlayContext>;
}
