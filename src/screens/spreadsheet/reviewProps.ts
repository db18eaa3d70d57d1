import type {
  ImportChoices,
  ImportItem,
  ImportPreview,
} from '@/types/spreadsheet';

export type ReviewProps = {
  preview: ImportPreview;
  /** The items of `preview`, without any skipped duplicates. */
  items: ImportItem[];
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
};
