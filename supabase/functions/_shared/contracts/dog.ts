export const DOG_NAME_MAX = 40;
export const BREED_MAX = 60;

export const EAR_SHAPES = ['upright', 'semi_erect', 'drop', 'cropped'] as const;
export const TAIL_SHAPES = ['long', 'curled', 'docked', 'low_set'] as const;
export type EarShape = (typeof EAR_SHAPES)[number];
type TailShape = (typeof TAIL_SHAPES)[number];

export interface Anatomy {
  earShape?: EarShape | null;
  tailShape?: TailShape | null;
}
