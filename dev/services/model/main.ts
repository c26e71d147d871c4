import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { buildErrorReply, buildReply, type Reply } from './replies';
import { lessonSchema } from './samplePlan';

const completionRequestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
  response_format: z.object({ type: z.literal('json_schema') }),
});

async function handleRequest(request: IncomingMessage): Promise<Reply> {
  if (request.method !== 'POST' || !request.url?.endsWith('/chat/completions')) {
    return buildErrorReply(404, `No route for ${request.method} ${request.url}`);
  }
  try {
    const { messages } = completionRequestSchema.parse(await json(request));
    return buildReply(lessonSchema.parse(JSON.parse(messages.at(-1)?.content ?? '')));
  } catch (error) {
    return buildErrorReply(400, `The request body is invalid: ${String(error)}`);
  }
}

createServer(async (request, response) => {
  const { status, body, delayMs } = await handleRequest(request);
  await delay(delayMs);
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}).listen(Number(process.env.PORT), '127.0.0.1');
