import { STAND_IN_MODEL } from '@shared/contracts/result';

/** Who really answered. */
export type Source = 'ai' | 'rules' | 'demo';

export const sourceOf = ({ model }: { model: string | null }): Source =>
  model === null ? 'rules' : model === STAND_IN_MODEL ? 'demo' : 'ai';
