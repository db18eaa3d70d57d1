import type { Tuning, TuningFamily } from '@/types/tunings';

type TuningRow = [
  id: string,
  family: TuningFamily,
  name: string,
  notes: string,
];

/** The first row of a family and string count is its standard. Records store the ids. */
const TUNING_ROWS: TuningRow[] = [
  ['guitar-6-standard', 'guitar', 'Standard', 'E A D G B E'],
  ['guitar-6-drop-d', 'guitar', 'Drop D', 'D A D G B E'],
  ['guitar-6-half-step-down', 'guitar', 'Half step down', 'Eb Ab Db Gb Bb Eb'],
  ['guitar-6-whole-step-down', 'guitar', 'Whole step down', 'D G C F A D'],
  ['guitar-6-drop-c', 'guitar', 'Drop C', 'C G C F A D'],
  ['guitar-6-double-drop-d', 'guitar', 'Double drop D', 'D A D G B D'],
  ['guitar-6-dadgad', 'guitar', 'DADGAD', 'D A D G A D'],
  ['guitar-6-open-g', 'guitar', 'Open G', 'D G D G B D'],
  ['guitar-6-open-d', 'guitar', 'Open D', 'D A D F# A D'],
  ['guitar-6-open-e', 'guitar', 'Open E', 'E B E G# B E'],
  ['guitar-6-open-c', 'guitar', 'Open C', 'C G C G C E'],
  ['guitar-7-standard', 'guitar', 'Standard', 'B E A D G B E'],
  ['guitar-7-drop-a', 'guitar', 'Drop A', 'A E A D G B E'],
  ['guitar-8-standard', 'guitar', 'Standard', 'F# B E A D G B E'],
  ['guitar-8-drop-e', 'guitar', 'Drop E', 'E B E A D G B E'],
  ['guitar-12-standard', 'guitar', 'Standard', 'E E A A D D G G B B E E'],
  [
    'guitar-12-whole-step-down',
    'guitar',
    'Whole step down',
    'D D G G C C F F A A D D',
  ],
  ['baritone-6-b-standard', 'baritone', 'B standard', 'B E A D F# B'],
  ['baritone-6-drop-a', 'baritone', 'Drop A', 'A E A D F# B'],
  ['bass-4-standard', 'bass', 'Standard', 'E A D G'],
  ['bass-4-drop-d', 'bass', 'Drop D', 'D A D G'],
  ['bass-4-half-step-down', 'bass', 'Half step down', 'Eb Ab Db Gb'],
  ['bass-4-whole-step-down', 'bass', 'Whole step down', 'D G C F'],
  ['bass-5-standard', 'bass', 'Standard', 'B E A D G'],
  ['bass-5-high-c', 'bass', 'High C', 'E A D G C'],
  ['bass-5-drop-a', 'bass', 'Drop A', 'A E A D G'],
  ['bass-6-standard', 'bass', 'Standard', 'B E A D G C'],
  ['ukulele-4-standard', 'ukulele', 'Standard', 'G C E A'],
  ['ukulele-4-d-tuning', 'ukulele', 'D tuning', 'A D F# B'],
  ['ukulele-4-baritone', 'ukulele', 'Baritone', 'D G B E'],
  ['banjo-5-open-g', 'banjo', 'Open G', 'G D G B D'],
  ['banjo-5-double-c', 'banjo', 'Double C', 'G C G C D'],
  ['banjo-5-sawmill', 'banjo', 'Sawmill', 'G D G C D'],
  ['banjo-4-tenor', 'banjo', 'Tenor', 'C G D A'],
  ['banjo-4-irish-tenor', 'banjo', 'Irish tenor', 'G D A E'],
  ['mandolin-8-standard', 'mandolin', 'Standard', 'G G D D A A E E'],
  ['mandolin-8-cross-tuning', 'mandolin', 'Cross tuning', 'A A E E A A E E'],
  ['violin-4-standard', 'violin', 'Standard', 'G D A E'],
  ['violin-4-cross-tuning', 'violin', 'Cross tuning', 'A E A E'],
  ['violin-5-standard', 'violin', 'Standard', 'C G D A E'],
  ['viola-4-standard', 'viola', 'Standard', 'C G D A'],
  ['cello-4-standard', 'cello', 'Standard', 'C G D A'],
];

export const BUILT_IN_TUNINGS: Tuning[] = TUNING_ROWS.map(
  ([id, family, name, notes]) => ({
    id,
    family,
    name,
    notes: notes.split(' '),
  }),
);
