import { escapeUTF8 as escape } from 'entities';
import { Answer } from './face';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 26rem; margin: 3rem auto; padding: 0 1.5rem }
  input, button { font: inherit; padding: .6rem 1rem; margin: .25rem .25rem .25rem 0 }
  label input { display: block; box-sizing: border-box; width: 100% }`;

const page = (title: string, content: string) =>
  new Answer(
    200,
    Buffer.from(`<!doctype html><html lang="en"><meta charset="utf-8">
      <meta name="viewport" content="width=device-width"><title>${title}</title>
      <style>${STYLE}</style><h1>${title}</h1>${content}`),
    { 'content-type': 'text/html' },
  );

export const consentPage = (drive: string) =>
  page(
    `A stand-in for ${drive}`,
    `<p>Quipu asks to read and write your files. Each address has a drive of its own on this machine.</p>
     <form method="post">
       <label>Drive account <input name="user" type="email" value="dev@example.com" required></label>
       <button name="allow" value="yes">Allow</button><button formnovalidate>Deny</button>
     </form>
     <p><a href="/" target="_blank">Its files and faults</a></p>`,
  );

export const controlPage = (
  drive: string,
  actions: string[],
  files: [user: string, paths: string[]][],
) =>
  page(
    `A stand-in for ${drive}`,
    `<form method="post">${actions.map(action => `<button name="action" value="${action}">${action}</button>`).join('')}</form>
     ${files.map(([user, paths]) => `<h2>${escape(user)}</h2><pre>${escape(paths.join('\n'))}</pre>`).join('')}`,
  );
