import { getSchema } from '@tiptap/core';
import { DOMParser as SchemaParser } from '@tiptap/pm/model';
import { toMarkdown } from '../rich/markdown';
import { contentExtensions } from '../rich/schema';
import { cleanHtml, parseHtml } from './html';

const parser = SchemaParser.fromSchema(getSchema(contentExtensions));

export const htmlToMarkdown = (html: string) =>
  toMarkdown(parser.parse(parseHtml(cleanHtml(html))).content);
