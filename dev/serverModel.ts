import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { cannedAnswer, type ChatRequest } from './cannedAnswers';
import { sendJson, serveOnLoopback } from './serverLoopback';

const complete = (response: ServerResponse, message: object, end = 'stop') =>
  sendJson(response, 200, {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: end,
        message: { role: 'assistant', ...message },
      },
    ],
  });

const faults = {
  failure: response => sendJson(response, 500, { error: { message: 'Down' } }),
  dropped: response => void response.destroy(),
  timeout: () => {},
  refusal: response => complete(response, { content: null, refusal: 'No.' }),
  cutOff: (response, content) => complete(response, { content }, 'length'),
  empty: response => complete(response, { content: ' \n' }),
  malformed: response => void response.end('{"choices": [{"mess'),
} satisfies Record<string, (response: ServerResponse, answer: string) => void>;

export type ModelFault = keyof typeof faults;
export const modelFaults = Object.keys(faults) as ModelFault[];

export interface ModelControls {
  /** While set, every request fails in this way. */
  fault: ModelFault | null;
  answer: (request: ChatRequest) => string | Promise<string>;
}

/** A server of the OpenAI-compatible chat protocol with no model behind it. */
export async function startCannedModel(
  onRequest?: (request: ChatRequest, response: ServerResponse) => void,
) {
  const controls: ModelControls = { fault: null, answer: cannedAnswer };
  const { url, close } = await serveOnLoopback(async (request, response) => {
    if (request.url !== '/v1/chat/completions') {
      return sendJson(response, 404, {});
    }
    const asked = (await json(request)) as ChatRequest;
    onRequest?.(asked, response);
    const content = await controls.answer(asked);
    if (controls.fault) faults[controls.fault](response, content);
    else complete(response, { content });
  });
  const env = { AI_BASE_URL: `${url}/v1`, AI_MODEL: 'canned' };
  return Object.assign(controls, { env, close });
}
