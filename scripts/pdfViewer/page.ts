// Runs in the web view. It stretches one page over the viewport, which the app gives the page's shape.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type {
  ViewerCommand,
  ViewerEvent,
} from '../../src/features/podium/documents/lib/viewerProtocol';

/** Base64 contents by file name. */
declare const DATA_FILES: Record<string, string>;
declare const ReactNativeWebView: { postMessage(message: string): void };

/** Independent of the viewport, so that a rotation needs no new rendering. */
const LONG_EDGE_PX = 2400;

const chunks: Uint8Array<ArrayBuffer>[] = [];
let pdf: PDFDocumentProxy;
let requestedPageIndex: number;

function postEvent(event: ViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

class BundledDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = DATA_FILES[filename];
    return base64
      ? Promise.resolve(decodeBase64(base64))
      : Promise.reject(new Error(`${filename} is not bundled`));
  }
}

class BundledCMapFactory {
  async fetch({ name }: { name: string }) {
    const cMapData = await new BundledDataFactory().fetch({ filename: `${name}.bcmap` });
    return { cMapData, isCompressed: true };
  }
}

const DOCUMENT_OPTIONS = {
  CMapReaderFactory: BundledCMapFactory,
  StandardFontDataFactory: BundledDataFactory,
  WasmFactory: BundledDataFactory,
  isEvalSupported: false,
};

async function openDocument(): Promise<void> {
  const data = await new Blob(chunks.splice(0)).arrayBuffer();
  pdf = await getDocument({ data, ...DOCUMENT_OPTIONS }).promise;
  postEvent({ type: 'opened', pageCount: pdf.numPages });
}

async function showPage(pageIndex: number): Promise<void> {
  requestedPageIndex = pageIndex;
  const page = await pdf.getPage(pageIndex + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: LONG_EDGE_PX / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  if (pageIndex === requestedPageIndex) {
    document.body.replaceChildren(canvas);
    postEvent({ type: 'pageShown', pageIndex, aspectRatio: width / height });
  }
}

async function runCommand(command: ViewerCommand): Promise<void> {
  if (command.type === 'appendData') {
    chunks.push(decodeBase64(command.base64));
  } else if (command.type === 'open') {
    await openDocument();
  } else {
    await showPage(command.pageIndex);
  }
}

// Android dispatches the event on `document` and iOS on `window`. Capturing receives both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    runCommand(JSON.parse(data) as ViewerCommand).catch((error: Error) =>
      postEvent({
        type: 'failed',
        reason: error.name === 'PasswordException' ? 'locked' : 'corrupt',
      }),
    );
  },
  { capture: true },
);
