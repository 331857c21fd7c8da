import { useEffect, useImperativeHandle, useRef } from 'react';
import type { Envelope } from '../../editing/channel';
import type { EditorSurfaceProps } from '../ports/editorSurface';

export default function EditorSurface({
  ref,
  label,
  onMessage,
}: EditorSurfaceProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      send: envelope =>
        frame.current?.contentWindow?.postMessage(envelope, location.origin),
      focus: () => frame.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const listen = ({ source, origin, data }: MessageEvent<Envelope>) => {
      if (
        source === frame.current?.contentWindow &&
        origin === location.origin
      ) {
        onMessage(data);
      }
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      src="/editor/index.html"
      allow="fullscreen"
      style={frameStyle}
    />
  );
}

const frameStyle = { flex: 1, width: '100%', minHeight: 0, border: 0 };
