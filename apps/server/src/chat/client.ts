import { z } from 'zod';
import type { Settings } from '../settings';

interface ChatSettings {
  /** The server's base address, such as http://127.0.0.1:11434/v1. */
  url: string;
  model: string;
  apiKey?: string;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatOptions {
  json?: boolean;
  temperature?: number;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ChatClient {
  complete(messages: ChatMessage[], options?: ChatOptions): Promise<string>;
}

class ChatError extends Error {}

const DEFAULT_TIMEOUT_MS = 120_000;
const REASONING = /^\s*<think>[\s\S]*?<\/think>/;

const answerSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string() }), finish_reason: z.string().nullish() }),
  ),
});

/** A client for a chat-completions server that the operator runs, such as llama.cpp or Ollama. */
function createChatClient({ url, model, apiKey }: ChatSettings): ChatClient {
  return {
    async complete(messages, { json, temperature, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const response = await fetch(`${url.replace(/\/+$/, '')}/chat/completions`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({
          model,
          messages,
          temperature,
          ...(json && { response_format: { type: 'json_object' } }),
        }),
        signal: AbortSignal.any([AbortSignal.timeout(timeoutMs), ...(signal ? [signal] : [])]),
      }).catch((cause: Error) => {
        const fault = cause.name === 'TimeoutError' ? 'did not answer in time' : 'could not be reached';
        throw new ChatError(`The chat server ${fault}`, { cause });
      });
      if (!response.ok) throw new ChatError(`The chat server answered with HTTP ${response.status}`);

      const choice = answerSchema.safeParse(await response.json().catch(() => null)).data?.choices[0];
      if (choice?.finish_reason === 'length') throw new ChatError("The chat server's answer was cut short");
      const text = choice?.message.content.replace(REASONING, '').trim();
      if (!text) throw new ChatError("The chat server's answer held no text");
      return text;
    },
  };
}

export function chatClientFor({ CHAT_URL, CHAT_MODEL, CHAT_API_KEY }: Settings): ChatClient | undefined {
  return CHAT_URL ? createChatClient({ url: CHAT_URL, model: CHAT_MODEL, apiKey: CHAT_API_KEY }) : undefined;
}
