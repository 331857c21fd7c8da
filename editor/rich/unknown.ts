// What another version of the app wrote, and this one only carries along.
import { Extension, Mark, Node, type Attribute } from '@tiptap/core';
import { flatten } from '../../src/notes/rich/flatten';
import type { RichNode } from '../../src/notes/rich/types';
import { say } from '../settings';

const RUN = Math.random().toString(36).slice(2);
const tickets = new Map<unknown, string>();
const values = new Map<string | null, unknown>();

/** Through the clipboard goes only a ticket for the value, so that pasted HTML can put no JSON of its own into a note. */
const carried = (name: string): Attribute => ({
  default: null,
  keepOnSplit: false,
  parseHTML: element => values.get(element.getAttribute(`data-${name}`)),
  renderHTML(attributes: Record<string, unknown>) {
    const value = attributes[name];
    if (!value) return null;
    const ticket = tickets.get(value) ?? `${RUN}-${tickets.size}`;
    tickets.set(value, ticket);
    values.set(ticket, value);
    return { [`data-${name}`]: ticket };
  },
});

const ownTicket = (tag: string) => [{ tag: `${tag}[data-raw^="${RUN}-"]` }];

const unknownNode = (name: string, inline: boolean) =>
  Node.create({
    name,
    inline,
    group: inline ? 'inline' : 'block',
    atom: true,
    addAttributes: () => ({ raw: carried('raw') }),
    parseHTML: () => ownTicket(inline ? 'span.unknown' : 'div.unknown'),
    renderHTML: ({ node, HTMLAttributes }) => [
      inline ? 'span' : 'div',
      { ...HTMLAttributes, class: 'unknown', title: say('unknownBlock') },
      flatten([node.attrs.raw as RichNode]).body,
    ],
  });

export const unknownExtensions = [
  unknownNode('unknownBlock', false),
  unknownNode('unknownInline', true),
  Mark.create({
    name: 'unknownMark',
    excludes: '',
    inclusive: false,
    addAttributes: () => ({ raw: carried('raw') }),
    parseHTML: () => ownTicket('span:not(.unknown)'),
    renderHTML: ({ HTMLAttributes }) => ['span', HTMLAttributes, 0],
  }),
  Extension.create({
    name: 'unknownAttributes',
    addGlobalAttributes() {
      const types = this.extensions
        .map(({ name }) => name)
        .filter(name => !/^(?:text$|doc$|unknown)/.test(name));
      return [{ types, attributes: { extra: carried('extra') } }];
    },
  }),
];
