import type { AiExchange, AiTask } from '@/hooks/ai/useAiExchange';

export interface ExchangeProps<Value> {
  exchange: AiExchange<Value>;
  /** Returns null if the form is invalid. */
  createTask: () => AiTask<Value> | null;
}
