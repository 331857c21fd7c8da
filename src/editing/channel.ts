/** What crosses between the host and the editor page. */
export type Envelope =
  | { call: string; value?: unknown; id?: number }
  | { reply: number; value?: unknown; error?: string };

type Calls<Side> = Record<keyof Side, (value: never) => unknown>;

/** One side's calls, each of which may take its time. */
export type Handlers<Side extends Calls<Side>> = {
  [Name in keyof Side]: (
    ...value: Parameters<Side[Name]>
  ) => ReturnType<Side[Name]> | Promise<ReturnType<Side[Name]>>;
};

export interface Channel<Other extends Calls<Other>> {
  tell: <Name extends keyof Other & string>(
    call: Name,
    ...value: Parameters<Other[Name]>
  ) => void;
  /** Settles once the other side has done it, and after all that it sent before. */
  ask: <Name extends keyof Other & string>(
    call: Name,
    ...value: Parameters<Other[Name]>
  ) => Promise<ReturnType<Other[Name]>>;
  /** Takes what the other side sent, and starts its handler at once. */
  receive: (envelope: Envelope) => void;
  /** The other side is gone: fails every question that is still open. */
  abandon: () => void;
}

export function openChannel<Own extends Calls<Own>, Other extends Calls<Other>>(
  send: (envelope: Envelope) => void,
  handlers: Handlers<Own>,
): Channel<Other> {
  const waiting = new Map<
    number,
    { resolve(value: unknown): void; reject(error: Error): void }
  >();
  let lastId = 0;

  const handle = (call: string, value: unknown) =>
    new Promise(resolve => {
      const handler = handlers[call as keyof Own] as unknown as (
        value: unknown,
      ) => unknown;
      resolve(handler(value));
    });

  return {
    tell: (call, ...[value]) => send({ call, value }),
    ask: (call, ...[value]) =>
      new Promise((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        send({ call, value, id: lastId });
      }),
    receive: envelope => {
      if ('reply' in envelope) {
        const question = waiting.get(envelope.reply);
        waiting.delete(envelope.reply);
        if (envelope.error === undefined) question?.resolve(envelope.value);
        else question?.reject(new Error(envelope.error));
        return;
      }
      const done = handle(envelope.call, envelope.value);
      const reply = envelope.id;
      if (reply === undefined) return;
      done.then(
        value => send({ reply, value }),
        (error: unknown) => send({ reply, error: String(error) }),
      );
    },
    abandon: () => {
      for (const question of waiting.values()) {
        question.reject(new Error('The other side of the channel is gone.'));
      }
      waiting.clear();
    },
  };
}
