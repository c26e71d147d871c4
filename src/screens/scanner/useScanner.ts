import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScanProblem } from '../../domain/scanning/parseScannedCode';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { usePlatform } from '../../hooks/useServices';
import { selectScanMatch, type ScanMatch } from '../../store/selectors/scanning';
import type { Tag } from '../../types/records';
import { useBatchScan, type BatchScan } from './useBatchScan';

export type ScanMode = 'single' | 'batch';

type FoundMatch = Exclude<ScanMatch, { kind: 'problem' }>;

interface Scanner {
  mode: ScanMode;
  setMode(mode: ScanMode): void;
  batch: BatchScan;
  /** What was wrong with the camera's last code. */
  problem: ScanProblem | null;
  /** Tags that share the scanned code, for the user to choose from. */
  ambiguousTags: Tag[];
  clearAmbiguousTags(): void;
  /** Returns what would be wrong with a typed code, without scanning it. */
  findProblem(value: string): ScanProblem | null;
  scanCode(value: string): void;
}

export function useScanner(): Scanner {
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = usePlatform();
  const { recordUsageEvent } = useRecordActions();
  const batch = useBatchScan();
  const [mode, setMode] = useState<ScanMode>('single');
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  const [ambiguousTags, setAmbiguousTags] = useState<Tag[]>([]);

  const openMatch = (match: FoundMatch): void => {
    if (match.kind === 'book') {
      navigation.navigate('BookDetail', { bookId: match.book.id });
    } else if (match.kind === 'newIsbn') {
      navigation.navigate('BookEditor', { isbn: match.isbn });
    } else if (match.tags.length === 1) {
      navigation.navigate('TagDetail', { tagId: match.tags[0].id });
    } else {
      setAmbiguousTags(match.tags);
    }
  };

  const addMatch = (match: FoundMatch): void => {
    if (match.kind === 'book') {
      batch.addCopy(match.book);
    } else if (match.kind === 'newIsbn') {
      batch.addBook(match.isbn);
    } else if (match.tags[0].targetId) {
      // A copy that carries a tag has been counted before.
      batch.skipBook(match.tags[0].targetId);
    } else {
      setProblem('tag_without_book');
    }
  };

  const scanCode = (value: string): void => {
    const match = selectScanMatch(store.getState(), value);
    recordUsageEvent('scan');
    haptics.trigger(match.kind === 'problem' ? 'error' : 'success');
    setProblem(match.kind === 'problem' ? match.problem : null);
    if (match.kind !== 'problem') {
      (mode === 'batch' ? addMatch : openMatch)(match);
    }
  };

  const findProblem = (value: string): ScanProblem | null => {
    const match = selectScanMatch(store.getState(), value);
    return match.kind === 'problem' ? match.problem : null;
  };

  return {
    mode,
    setMode: newMode => {
      setMode(newMode);
      setProblem(null);
    },
    batch,
    problem,
    ambiguousTags,
    clearAmbiguousTags: () => setAmbiguousTags([]),
    findProblem,
    scanCode,
  };
}
