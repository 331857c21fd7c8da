import { useEffect, useImperativeHandle, useRef } from 'react';
import type { Envelope } from '../../editing/channel';
import type { EditorSurfaceProps } from '../ports/editorSurface';
import { leave } from './focus';

/** An open list of links takes the key before it gets here. */
const leaveOnEscape = (frame: HTMLIFrameElement) =>
  frame.contentWindow?.addEventListener('keydown', ({ key, isComposing }) => {
    if (key === 'Escape' && !isComposing) leave(frame);
  });

/** Messages cross as events and not by `postMessage`, which a key can overtake and which copies the whole note. */
export default function EditorSurface({
  ref,
  label,
  onMessage,
}: EditorSurfaceProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      send: data =>
        frame.current?.contentDocument?.dispatchEvent(
          new MessageEvent('message', { data }),
        ),
      focus: () => frame.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const element = frame.current!;
    const listen = (event: Event) =>
      onMessage((event as MessageEvent<Envelope>).data);
    element.addEventListener('message', listen);
    return () => element.removeEventListener('message', listen);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      src="/editor/index.html"
      // Without one, a closing dialog that hands the focus back would take the frame out of the tab order.
      tabIndex={0}
      onLoad={event => leaveOnEscape(event.currentTarget)}
      allow="fullscreen"
      style={frameStyle}
    />
  );
}

const frameStyle = { flex: 1, width: '100%', minHeight: 0, border: 0 };
