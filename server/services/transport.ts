import http from 'node:http';
import https from 'node:https';

// An idle connection is dropped before the five seconds after which many servers drop theirs unannounced.
const pooling = { keepAlive: true, timeout: 4000 };
const plain = { request: http.request, agent: new http.Agent(pooling) };
const secure = { request: https.request, agent: new https.Agent(pooling) };

export const transportFor = (url: string) =>
  /^https:/i.test(url) ? secure : plain;
