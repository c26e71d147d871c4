import { useRef, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToast } from '../../hooks/useToast';
import { undoScan, type ScanUndoRefusal } from '../../store/records/scanUndo';
import { selectRecord } from '../../store/selectors/records';
import type { Book } from '../../types/records';

interface BatchScanSettings {
  classId: string | null;
  subjectId: string | null;
  shouldSkipCatalogued: boolean;
}

export type BatchScanEntry = { key: number; bookId: string } & (
  { outcome: 'created' | 'skipped' } | { outcome: 'copyAdded'; copyCount: number }
);

export interface BatchScan {
  /** Newest first. */
  entries: BatchScanEntry[];
  settings: BatchScanSettings;
  changeSettings(changes: Partial<BatchScanSettings>): void;
  addBook(isbn: string): void;
  addCopy(book: Book): void;
  skipBook(bookId: string): void;
  undoEntry(entry: BatchScanEntry): void;
}

const DEFAULT_SETTINGS = { classId: null, subjectId: null, shouldSkipCatalogued: false };

const UNDO_REFUSAL_MESSAGES: Record<ScanUndoRefusal, string> = {
  book_changed: 'This book has changed since you scanned it. Check its copies in the Library.',
  book_in_use: 'This book now has a tag or is in a plan. You can delete it in the Library.',
  offline: 'Your school already has this book. Undo it when you are back online.',
};

/** "Whole shelf": every scan is saved at once, so leaving the screen loses nothing. */
export function useBatchScan(): BatchScan {
  const store = useAppStore();
  const { createRecord, adjustBookCopies } = useRecordActions();
  const { showError } = useToast();
  const [entries, setEntries] = useState<BatchScanEntry[]>([]);
  const [settings, setSettings] = useState<BatchScanSettings>(DEFAULT_SETTINGS);
  const nextKey = useRef(0);
  const initialCopyCounts = useRef(new Map<string, number>());

  const addEntry = (entry: BatchScanEntry): void => setEntries(current => [entry, ...current]);

  const skipBook = (bookId: string): void =>
    addEntry({ key: nextKey.current++, bookId, outcome: 'skipped' });

  const addBook = (isbn: string): void => {
    const { classId, subjectId } = settings;
    const gradeLevel = selectRecord(store.getState(), 'classes', classId)?.gradeLevel || null;
    const values = { title: isbn, isbn, isLookupPending: true, classId, subjectId, gradeLevel };
    const book = createRecord('books', values);
    initialCopyCounts.current.set(book.id, 0);
    addEntry({ key: nextKey.current++, bookId: book.id, outcome: 'created' });
  };

  const addCopy = (book: Book): void => {
    if (settings.shouldSkipCatalogued) {
      skipBook(book.id);
      return;
    }
    if (!initialCopyCounts.current.has(book.id)) {
      initialCopyCounts.current.set(book.id, book.copies);
    }
    adjustBookCopies(book, 1);
    const copyCount = book.copies + 1;
    addEntry({ key: nextKey.current++, bookId: book.id, outcome: 'copyAdded', copyCount });
  };

  const undoEntry = ({ key, bookId }: BatchScanEntry): void => {
    const scans = entries.filter(entry => entry.bookId === bookId && entry.outcome !== 'skipped');
    const expectedCopyCount = (initialCopyCounts.current.get(bookId) ?? 0) + scans.length;
    const refusal = store.dispatch(undoScan(bookId, expectedCopyCount));
    if (refusal) {
      showError(UNDO_REFUSAL_MESSAGES[refusal]);
    } else {
      setEntries(current => current.filter(entry => entry.key !== key));
    }
  };

  return {
    entries,
    settings,
    changeSettings: changes => setSettings(current => ({ ...current, ...changes })),
    addBook,
    addCopy,
    skipBook,
    undoEntry,
  };
}
