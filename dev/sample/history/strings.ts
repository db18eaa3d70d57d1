type SampleStringSet = [
  daysAgo: number,
  brand: string,
  gauge: string,
  tuningId: string,
];

type SampleStrings = {
  instrumentId: string;
  stringCount: number;
  sets: SampleStringSet[];
};

export const SAMPLE_TUNING = {
  id: 'orkney',
  name: 'Orkney',
  notes: ['C', 'G', 'D', 'G', 'C', 'D'],
};

export const SAMPLE_STRINGS: SampleStrings[] = [
  {
    instrumentId: 'stratocaster',
    stringCount: 6,
    sets: [
      [23, 'D’Addario', '10–46', 'guitar-6-drop-d'],
      [128, 'Ernie Ball', '10–46', 'guitar-6-standard'],
      [262, 'D’Addario', '10–46', 'guitar-6-standard'],
      [447, 'GHS', '11–50', 'guitar-6-half-step-down'],
      [701, 'D’Addario', '10–46', 'guitar-6-standard'],
    ],
  },
  {
    instrumentId: 'les-paul',
    stringCount: 6,
    sets: [
      [9, 'Ernie Ball', '10–52', 'guitar-6-drop-d'],
      [58, 'Ernie Ball', '10–52', 'guitar-6-drop-d'],
      [121, 'Ernie Ball', '10–52', 'guitar-6-drop-d'],
      [190, 'Stringjoy', '10–50', 'guitar-6-drop-d'],
      [275, 'Elixir', '10–46', 'guitar-6-standard'],
      [410, 'Elixir', '10–46', 'guitar-6-standard'],
      [555, 'Ernie Ball', '10–46', 'guitar-6-standard'],
      [690, 'Gibson', '10–46', 'guitar-6-standard'],
    ],
  },
  {
    instrumentId: 'd-28',
    stringCount: 6,
    sets: [
      [46, 'Martin', '13–56', 'guitar-6-dadgad'],
      [233, 'Elixir', '12–53', 'guitar-6-standard'],
      [598, 'Martin', '13–56', 'guitar-6-standard'],
    ],
  },
  {
    instrumentId: 'telecaster',
    stringCount: 6,
    sets: [
      [34, 'D’Addario', '11–49', 'guitar-6-open-g'],
      [167, 'D’Addario', '10–46', 'guitar-6-open-g'],
    ],
  },
  {
    instrumentId: 'gs-mini',
    stringCount: 6,
    sets: [[102, 'Elixir', '13–56', SAMPLE_TUNING.id]],
  },
  {
    instrumentId: 'precision-bass',
    stringCount: 4,
    sets: [[735, 'La Bella', '45–105 flats', 'bass-4-standard']],
  },
  {
    instrumentId: 'workshop-violin',
    stringCount: 4,
    sets: [[301, 'Thomastik', 'Medium', 'violin-4-standard']],
  },
  {
    instrumentId: 'kala-concert',
    stringCount: 4,
    sets: [[388, 'Aquila', 'Concert', 'ukulele-4-standard']],
  },
];
