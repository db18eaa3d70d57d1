import type { z } from 'zod';

import type {
  Column,
  ColumnFormat,
  ColumnTarget,
  Field,
} from '@/types/spreadsheet';

import { hasValue, quoteCell, unescapeCellText } from './cellText';
import { TARGET_LABELS } from './fields';

/** What every row of a sheet is read with. */
export type SheetLayout = {
  columnsByTarget: Map<ColumnTarget, [Column, ...Column[]]>;
  formats: Record<number, ColumnFormat>;
  today: string;
  yearSchema: z.ZodType<number | null, string>;
};

/** `HB.purchase_from` becomes `Purchase from`. */
const formatNoteLabel = (header: string): string =>
  header
    .replace(/^HB\./i, '')
    .replaceAll('_', ' ')
    .replace(/^./, letter => letter.toUpperCase());

/** Reads the cells of one row by field, and collects what there is to say about them. */
export class RowReader {
  readonly noteLines: string[] = [];
  readonly problems: string[] = [];
  readonly warnings: string[] = [];

  constructor(
    private readonly cells: string[],
    readonly layout: SheetLayout,
  ) {}

  /** Returns the cell as written, or an empty string when no column has `field`. */
  getCell(field: Field): string {
    const column = this.getColumn(field);
    return (column && this.cells[column.index]) ?? '';
  }

  /** Returns an empty string for a placeholder such as `N/A`. */
  getText(field: Field): string {
    const cell = this.getCell(field);
    return cell && hasValue(cell) ? unescapeCellText(cell) : '';
  }

  getFormat(field: Field): ColumnFormat | undefined {
    const column = this.getColumn(field);
    return column && this.layout.formats[column.index];
  }

  /** Returns null, and adds a problem, when `schema` rejects `text`. */
  parseField<Value>(
    field: Field,
    schema: z.ZodType<Value, string>,
    text = this.getText(field),
  ): Value | null {
    if (text === '') {
      return null;
    }
    const result = schema.safeParse(text);
    return result.success
      ? result.data
      : this.rejectField(
          field,
          `isn’t valid. ${result.error.issues[0]?.message}`,
        );
  }

  /** Returns null, and keeps the cell in the notes, when `read` does not recognize it. */
  recognizeField<Value>(
    field: Field,
    read: (text: string) => Value | undefined,
  ): Value | null {
    const text = this.getText(field);
    return text === '' ? null : (read(text) ?? this.keepInNotes(field));
  }

  /** `reason` continues a sentence that starts with the field and the cell. */
  rejectField(field: Field, reason: string): null {
    this.problems.push(this.describeCell(field, reason));
    return null;
  }

  addWarning(field: Field, reason: string): void {
    this.warnings.push(this.describeCell(field, reason));
  }

  keepInNotes(target: ColumnTarget): null {
    for (const { index, label } of this.layout.columnsByTarget.get(target) ??
      []) {
      const cell = this.cells[index] ?? '';
      if (target === 'extra' ? hasValue(cell) : cell !== '') {
        this.noteLines.push(
          `${formatNoteLabel(label)}: ${unescapeCellText(cell)}`,
        );
      }
    }
    return null;
  }

  private getColumn(field: Field): Column | undefined {
    return this.layout.columnsByTarget.get(field)?.[0];
  }

  private describeCell(field: Field, reason: string): string {
    return `${TARGET_LABELS[field]} ${quoteCell(this.getCell(field))} ${reason}.`;
  }
}
