// The JSON messages between the app and scripts/pdfViewer/page.ts.

export type ViewerCommand =
  | { type: 'appendData'; base64: string }
  | { type: 'open' }
  | { type: 'showPage'; pageIndex: number };

export type ViewerFailure = 'locked' | 'corrupt';

export type ViewerEvent =
  | { type: 'opened'; pageCount: number }
  | { type: 'pageShown'; pageIndex: number; aspectRatio: number }
  | { type: 'failed'; reason: ViewerFailure };
