import type { Camera } from '../Camera';

/** Metro resolves this module to CodeScanner.ios.tsx or CodeScanner.android.tsx. */
export declare const CodeScanner: Camera['CodeScanner'];
