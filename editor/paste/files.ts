import { host, inWebView } from '../host';

const offered = new Map<number, File>();

/** Hands pasted or dropped files to the host. False if there are none, or if they only picture copied text, as Word's do. */
export function offerFiles(noteId: string, data: DataTransfer | null) {
  if (!data?.files.length) return false;
  const text = data.getData('text/plain').trim();
  const isAddress = /^(?:https?|data|blob|file):\S+$/.test(text);
  if (text && !isAddress && data.types.includes('text/html')) return false;

  const files = [...data.files].map(file => {
    const id = offered.size;
    const facts = { id, name: file.name, mime: file.type, size: file.size };
    if (!inWebView) return { ...facts, blob: file };
    offered.set(id, file);
    return facts;
  });
  host.tell('offerFiles', { noteId, files });
  return true;
}

export const readOffered = (id: number, from: number, to: number) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error!);
    reader.readAsDataURL(offered.get(id)!.slice(from, to));
  });
