import { listenToEvent } from '../../app/listenToEvent';
import { matchChange, type StartListening } from '../../app/redux';
import { downloadChanged, downloadRetried, selectDocument } from './documentSlice';
import { loadDocument } from './documentTransfer';

const hasDocumentChanged = matchChange(state => selectDocument(state)?.id);

export function addDocumentListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, ...states) =>
      downloadRetried.match(action) || hasDocumentChanged(action, ...states),
    async effect(_action, { cancelActiveListeners, dispatch, getState, pause, signal }) {
      cancelActiveListeners();
      const stageDocument = selectDocument(getState());
      if (!stageDocument) {
        return;
      }
      function onProgress(progress: number) {
        if (!signal.aborted) {
          dispatch(downloadChanged({ status: 'loading', progress }));
        }
      }
      const file = await pause(
        dispatch(loadDocument(stageDocument, { signal, onProgress })).catch(() => null),
      );
      dispatch(downloadChanged(file ? { status: 'loaded', file } : { status: 'failed' }));
    },
  });

  startListening({
    predicate: hasDocumentChanged,
    async effect(_action, { extra, getOriginalState }) {
      const previousDocument = selectDocument(getOriginalState());
      if (previousDocument) {
        await extra.services.fileStore.deleteFile(previousDocument.id);
      }
    },
  });

  listenToEvent(startListening, 'connection.ready', (_event, { dispatch, getState }) => {
    if (getState().document.download.status === 'failed') {
      dispatch(downloadRetried());
    }
  });
}
