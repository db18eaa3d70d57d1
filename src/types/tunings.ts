export type TuningFamily =
  | 'guitar'
  | 'baritone'
  | 'bass'
  | 'ukulele'
  | 'banjo'
  | 'mandolin'
  | 'violin'
  | 'viola'
  | 'cello';

export type Tuning = {
  id: string;
  name: string;
  notes: string[];
  /** Null for a custom tuning, which fits any instrument with as many strings. */
  family: TuningFamily | null;
};

export type StringLayout = { count: number; family: TuningFamily | null };
