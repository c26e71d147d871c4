import { randomUUID } from 'node:crypto';
import { buildSamplePlan, type Lesson, SAMPLE_LABEL } from './samplePlan';

const DEFAULT_DELAY_MS = 800;
const SLOW_DELAY_MS = 20_000;
/** Longer than the largest MODEL_TIMEOUT_SECONDS. */
const TIMEOUT_DELAY_MS = 301_000;
const UNSAFE_MARKUP =
  '<script>alert(1)</script><img src="https://images.example/a.png" onerror="alert(1)">';

export interface Reply {
  status: number;
  body: object;
  delayMs: number;
}

export function buildErrorReply(status: number, message: string): Reply {
  const type = status < 500 ? 'invalid_request_error' : 'server_error';
  return { status, body: { error: { message, type, param: null, code: null } }, delayMs: 0 };
}

function buildCompletion(
  message: { content?: string; refusal?: string },
  finishReason = 'stop',
): Reply {
  const choice = {
    index: 0,
    message: { role: 'assistant', content: null, refusal: null, ...message },
    logprobs: null,
    finish_reason: finishReason,
  };
  const body = {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'development-sample',
    choices: [choice],
  };
  return { status: 200, body, delayMs: DEFAULT_DELAY_MS };
}

/** A switch is a word in the notes, so that simultaneous requests do not affect each other. */
export function buildReply(lesson: Lesson): Reply {
  const plan = buildSamplePlan(lesson);
  const content = JSON.stringify(plan);
  switch (/#\w+/.exec(lesson.teacherNotes)?.[0]) {
    case '#refuse':
      return buildCompletion({ refusal: 'I cannot help with that request.' });
    case '#error':
      return buildErrorReply(500, 'The #error switch is set');
    case '#timeout':
      return { ...buildCompletion({ content }), delayMs: TIMEOUT_DELAY_MS };
    case '#slow':
      return { ...buildCompletion({ content }), delayMs: SLOW_DELAY_MS };
    case '#truncate':
      return buildCompletion(
        { content: content.slice(0, content.indexOf('one question')) },
        'length',
      );
    case '#unparseable': {
      const lines = [SAMPLE_LABEL, ...plan.activities.map(activity => activity.description)];
      return buildCompletion({ content: lines.join('\n') });
    }
    case '#unsafe': {
      const objectives = plan.objectives.map(objective => objective + UNSAFE_MARKUP);
      return buildCompletion({ content: JSON.stringify({ ...plan, objectives }) });
    }
    default:
      return buildCompletion({ content });
  }
}
