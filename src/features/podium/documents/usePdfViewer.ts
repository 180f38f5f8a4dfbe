import { useCallback, useEffect, useReducer } from 'react';

import viewerPage from '../../../../assets/pdfViewer.html';
import { useDependencies } from '../../../app/dependencies';
import type { LocalFile } from '../../../platform/files';
import type { BundledPageProps, PagePort } from '../../../platform/webView';
import type { ViewerCommand, ViewerEvent, ViewerFailure } from './lib/viewerProtocol';

/** A multiple of 4, so that each chunk of Base64 decodes on its own. */
const CHUNK_LENGTH = 512 * 1024;

interface ViewerState {
  port?: PagePort;
  pageCount?: number;
  shownPageIndex?: number;
  aspectRatio: number;
  failure?: ViewerFailure;
}

export interface PdfViewer extends Omit<ViewerState, 'port'> {
  pageProps: BundledPageProps;
}

function reduceViewer(
  state: ViewerState,
  event: ViewerEvent | { type: 'loaded'; port: PagePort },
): ViewerState {
  switch (event.type) {
    case 'loaded':
      return { port: event.port, aspectRatio: state.aspectRatio };
    case 'opened':
      return { ...state, pageCount: event.pageCount };
    case 'pageShown':
      return {
        ...state,
        shownPageIndex: event.pageIndex,
        aspectRatio: event.aspectRatio,
        failure: undefined,
      };
    case 'failed':
      return { ...state, failure: event.reason };
  }
}

function sendCommand(port: PagePort, command: ViewerCommand): void {
  port.postMessage(JSON.stringify(command));
}

function sendDocument(port: PagePort, base64: string): void {
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    sendCommand(port, { type: 'appendData', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
  }
  sendCommand(port, { type: 'open' });
}

/** Drives a `PdfPage`. A viewer opens one file, so key the calling component by its document. */
export function usePdfViewer(file: LocalFile | undefined, pageIndex: number): PdfViewer {
  const { fileSystem } = useDependencies().services;
  const [{ port, ...state }, dispatch] = useReducer(reduceViewer, { aspectRatio: 16 / 11 });
  const isOpen = state.pageCount !== undefined;

  useEffect(() => {
    if (port && file) {
      fileSystem.readAsBase64(file).then(
        base64 => sendDocument(port, base64),
        () => dispatch({ type: 'failed', reason: 'corrupt' }),
      );
    }
  }, [file, fileSystem, port]);

  useEffect(() => {
    if (port && isOpen) {
      sendCommand(port, { type: 'showPage', pageIndex });
    }
  }, [isOpen, pageIndex, port]);

  const onLoad = useCallback(
    (newPort: PagePort) => dispatch({ type: 'loaded', port: newPort }),
    [],
  );
  const onMessage = useCallback(
    (message: string) => dispatch(JSON.parse(message) as ViewerEvent),
    [],
  );
  return { ...state, pageProps: { assetId: viewerPage, onLoad, onMessage } };
}
