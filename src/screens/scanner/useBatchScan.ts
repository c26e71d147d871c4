import { useRef, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { failuresDiscarded } from '../../store/outbox/outboxSlice';
import { selectRecord } from '../../store/selectors/records';
import { selectFailures } from '../../store/selectors/sync';
import type { Book } from '../../types/records';

export interface BatchScanSettings {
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

/** "Whole shelf": every scan is saved at once, so leaving the screen loses nothing. */
export function useBatchScan(): BatchScan {
  const store = useAppStore();
  const { createRecord, deleteRecords, adjustBookCopies } = useRecordActions();
  const [entries, setEntries] = useState<BatchScanEntry[]>([]);
  const [settings, setSettings] = useState<BatchScanSettings>(DEFAULT_SETTINGS);
  const nextKey = useRef(0);
  const createdBookIds = useRef(new Set<string>());

  const addEntry = (entry: BatchScanEntry): void => setEntries(current => [entry, ...current]);

  const skipBook = (bookId: string): void =>
    addEntry({ key: nextKey.current++, bookId, outcome: 'skipped' });

  const addBook = (isbn: string): void => {
    const { classId, subjectId } = settings;
    const gradeLevel = selectRecord(store.getState(), 'classes', classId)?.gradeLevel || null;
    const values = { title: isbn, isbn, isLookupPending: true, classId, subjectId, gradeLevel };
    const book = createRecord('books', values);
    createdBookIds.current.add(book.id);
    addEntry({ key: nextKey.current++, bookId: book.id, outcome: 'created' });
  };

  const addCopy = (book: Book): void => {
    if (settings.shouldSkipCatalogued) {
      skipBook(book.id);
      return;
    }
    adjustBookCopies(book, 1);
    const copyCount = book.copies + 1;
    addEntry({ key: nextKey.current++, bookId: book.id, outcome: 'copyAdded', copyCount });
  };

  const undoEntry = (entry: BatchScanEntry): void => {
    const state = store.getState();
    const book = selectRecord(state, 'books', entry.bookId);
    // The server already had this ISBN, so the scanned copy is still waiting on the sync screen.
    const duplicate = selectFailures(state).find(({ record }) => record.id === entry.bookId);
    if (entry.outcome === 'created' && duplicate) {
      store.dispatch(failuresDiscarded([duplicate.id]));
    } else if (book && book.copies > 1) {
      adjustBookCopies(book, -1);
    } else if (book && createdBookIds.current.has(book.id)) {
      deleteRecords('books', [book]);
    }
    setEntries(current => current.filter(({ key }) => key !== entry.key));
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
